import { useQueryClient } from '@tanstack/react-query';

import { createRoundQuery } from './queries';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';

/** Returns a function that reads a round first, so that Round Detail slides in with its content. */
export function useOpenRoundDetail(): (roundId: string) => Promise<void> {
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();
  const { rounds } = useServices();
  return async (roundId) => {
    await queryClient.prefetchQuery(createRoundQuery(rounds, roundId));
    navigation.navigate('RoundDetail', { roundId });
  };
}
