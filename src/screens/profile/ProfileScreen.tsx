import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { TabHeader } from '@/components/Headers';
import { QueryFallbackScreen } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { usePlayer } from '@/hooks/queries';

import { ProfileForm } from './ProfileForm';
import { ProfileSummary } from './ProfileSummary';
import { version } from '../../../package.json';

export function ProfileScreen(): ReactNode {
  const query = usePlayer();
  const header = <TabHeader title="Profile" />;
  if (query.data === undefined) {
    return <QueryFallbackScreen query={query} header={header} />;
  }
  const player = query.data;
  return (
    <Screen layout="form" header={header}>
      <ProfileSummary player={player} />
      {/* The key resets the form when the stored profile changes, as it does with a first round. */}
      <ProfileForm key={JSON.stringify(player)} player={player} />
      <AppText
        variant="caption"
        align="center"
      >{`Niblick ${version} · No account, no ads, no tracking`}</AppText>
    </Screen>
  );
}
