import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FormHeader } from '@/components/Headers';
import { QueryFallbackScreen } from '@/components/QueryFallback';
import { createNewRoundQuery } from '@/hooks/newRoundQuery';
import { useServices } from '@/hooks/useServices';
import type { RootScreenProps } from '@/navigation/routes';

import { NewRoundForm } from './NewRoundForm';

export function NewRoundScreen({ route }: RootScreenProps<'NewRound'>): ReactNode {
  const query = useQuery(createNewRoundQuery(useServices()));
  const header = <FormHeader title="New round" />;
  if (!query.data) {
    return <QueryFallbackScreen query={query} header={header} />;
  }
  return (
    <NewRoundForm
      header={header}
      defaults={query.data}
      abandonedRoundId={route.params.abandonedRoundId}
    />
  );
}
