import { useQueryClient } from '@tanstack/react-query';

import { sumGolferScores } from '@/domain/scoring';
import type { Round } from '@/domain/types';
import { formatCount } from '@/format/text';

import { createNewRoundQuery } from './newRoundQuery';
import { useDialog } from './useDialog';
import { useExclusiveAction } from './useExclusiveAction';
import { useRoundActions } from './useOpenRound';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';

const READ_FAILED_MESSAGE = 'Couldn’t read from your phone’s storage. Try again.';

interface RoundNavigation {
  /** Opens Hole Scoring to continue an active round or to edit a finished one. */
  openScoring: (roundId: string, holeNumber?: number) => void;
  /** Opens New Round, after asking about an active round, and via Course Editor if needed. */
  openNewRound: () => void;
}

export function useRoundNavigation(): RoundNavigation {
  const navigation = useRootNavigation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { openRound, editRound } = useRoundActions();
  const showDialog = useDialog();
  const runAction = useExclusiveAction();

  function openScoring(roundId: string, holeNumber?: number): void {
    runAction(async () => {
      await openRound(roundId);
      if (holeNumber !== undefined) {
        editRound({ currentHole: holeNumber });
      }
      navigation.navigate('HoleScoring');
    }, READ_FAILED_MESSAGE);
  }

  async function navigateToForm(abandonedRoundId?: string): Promise<void> {
    const defaults = await queryClient.fetchQuery(createNewRoundQuery(services));
    if (defaults) {
      navigation.navigate('NewRound', { abandonedRoundId });
    } else {
      navigation.navigate('CourseEditor', { newRoundParams: { abandonedRoundId } });
    }
  }

  function confirmAbandon({ id, courseName, currentHole, holes }: Round): void {
    const scoredHoleCount = sumGolferScores(holes)?.scoredHoleCount ?? 0;
    showDialog({
      icon: 'golf',
      title: 'You have a round going',
      message: `You are on hole ${currentHole} at ${courseName}. Starting a new round deletes that one, with its ${formatCount(scoredHoleCount, 'scored hole')}.`,
      actions: [
        { label: 'Continue that round', onPress: () => openScoring(id) },
        {
          label: 'Abandon and start new',
          tone: 'error',
          onPress: () => runAction(() => navigateToForm(id), READ_FAILED_MESSAGE),
        },
      ],
    });
  }

  function openNewRound(): void {
    runAction(async () => {
      const activeRound = await services.rounds.findActiveRound();
      if (activeRound) {
        confirmAbandon(activeRound);
      } else {
        await navigateToForm();
      }
    }, READ_FAILED_MESSAGE);
  }

  return { openScoring, openNewRound };
}
