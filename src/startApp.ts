import type { QueryClient } from '@tanstack/react-query';

import { createPlayerQuery } from '@/hooks/queries';
import type { AppServices } from '@/hooks/useServices';
import { createHomeQuery } from '@/screens/home/homeQuery';
import { openRepositories } from '@/services/database/repositories';
import type { PlatformServices } from '@/services/platformServices';
import { createQueryClient, refreshQueries } from '@/services/queryClient';
import { SAVE_FAILED_MESSAGE, showToast } from '@/services/toast';
import { createRoundStore } from '@/stores/roundStore';

export interface StartedApp {
  services: AppServices;
  queryClient: QueryClient;
  hasRoundInProgress: boolean;
}

/** Opens and migrates the database, loads Home's data and opens any round in progress. */
export async function startApp({
  openDriver,
  createId,
  exportService,
}: PlatformServices): Promise<StartedApp> {
  const repositories = await openRepositories(await openDriver(), createId);
  const queryClient = createQueryClient();
  const roundStore = createRoundStore(repositories.rounds, () => showToast(SAVE_FAILED_MESSAGE));

  const [activeRound] = await Promise.all([
    repositories.rounds.findActiveRound(),
    queryClient.prefetchQuery(createHomeQuery(repositories)),
    queryClient.prefetchQuery(createPlayerQuery(repositories.player)),
  ]);
  const hasRoundInProgress = activeRound?.status === 'in_progress';
  if (hasRoundInProgress) {
    await roundStore.getState().actions.openRound(activeRound.id);
  }

  return {
    services: {
      ...repositories,
      createId,
      exportService,
      roundStore,
      refreshQueries: () => refreshQueries(queryClient),
    },
    queryClient,
    hasRoundInProgress,
  };
}
