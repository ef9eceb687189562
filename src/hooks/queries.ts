import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { BestRound, CourseLayout } from '@/domain/comparison';
import { createRoundOverview, type RoundOverview } from '@/domain/roundOverview';
import type { ClubUsage } from '@/domain/strokeSuggestion';
import type { Course, Player, Round } from '@/domain/types';
import { formatGolferName } from '@/format/rounds';
import type { HistoryRepository } from '@/services/database/historyRepository';
import type { PlayerRepository } from '@/services/database/playerRepository';
import type { RoundCursor, RoundFilter } from '@/services/database/roundReads';
import type { RoundRepository } from '@/services/database/roundRepository';

import { useServices } from './useServices';

// Reads that several screens share. A read with one consumer is in that screen's directory.

const ROUND_PAGE_SIZE = 10;

export function createPlayerQuery(player: PlayerRepository): UseQueryOptions<Player> {
  return { queryKey: ['player'], queryFn: player.getPlayer };
}

export function usePlayer(): UseQueryResult<Player> {
  return useQuery(createPlayerQuery(useServices().player));
}

export function useGolferName(): string {
  return formatGolferName(usePlayer().data?.name ?? '');
}

export function useCourses(): UseQueryResult<Course[]> {
  const { courses } = useServices();
  return useQuery({ queryKey: ['courses'], queryFn: courses.listCourses });
}

/** The data is null if `roundId` is null or names a deleted round. */
export function createRoundQuery(
  rounds: RoundRepository,
  roundId: string | null,
): UseQueryOptions<Round | null> {
  return {
    queryKey: ['round', roundId],
    queryFn: () => (roundId === null ? null : rounds.findRound(roundId)),
  };
}

export function useRound(roundId: string | null): UseQueryResult<Round | null> {
  return useQuery(createRoundQuery(useServices().rounds, roundId));
}

/** Returns the round that `round` is played against, or null if there is none or it is loading. */
export function useComparisonRound(round: Round | null | undefined): Round | null {
  return useRound(round?.compareRoundId ?? null).data ?? null;
}

export function createBestRoundQuery(
  history: HistoryRepository,
  layout: CourseLayout,
): UseQueryOptions<BestRound | null> {
  return {
    queryKey: ['bestRound', layout],
    queryFn: () => history.findBestRound(layout),
  };
}

export function useBestRound(layout: CourseLayout): UseQueryResult<BestRound | null> {
  return useQuery(createBestRoundQuery(useServices().history, layout));
}

export function useClubUsages(layout: CourseLayout): UseQueryResult<ClubUsage[]> {
  const { history } = useServices();
  return useQuery({
    queryKey: ['clubUsages', layout],
    queryFn: () => history.listClubUsages(layout),
  });
}

/** Loads the rounds that match `filter` a page at a time, newest first. */
export function useRoundPages(
  filter: RoundFilter,
  enabled = true,
): UseInfiniteQueryResult<RoundOverview[]> {
  const { rounds } = useServices();
  return useInfiniteQuery({
    queryKey: ['roundPages', filter],
    enabled,
    initialPageParam: null as RoundCursor | null,
    queryFn: async ({ pageParam }) =>
      (await rounds.listRounds(filter, ROUND_PAGE_SIZE, pageParam)).map(createRoundOverview),
    getNextPageParam: (page) => (page.length === ROUND_PAGE_SIZE ? page.at(-1) : undefined),
    select: (data) => data.pages.flat(),
  });
}
