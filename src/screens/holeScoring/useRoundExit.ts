import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { calculatePickUpStrokes, setQuickStrokes } from '@/domain/holeEdits';
import { listUnscoredHoles } from '@/domain/round';
import type { Round, RoundHole } from '@/domain/types';
import { formatCount } from '@/format/text';
import { useDialog } from '@/hooks/useDialog';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useRoundActions } from '@/hooks/useOpenRound';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { hideToast } from '@/services/toast';
import { selectOpenRound } from '@/stores/roundStore';

import { describeFinishWarnings, describePickUps } from './finishMessages';

interface RoundExit {
  /** True if the round was already finished when the screen opened. */
  isEditing: boolean;
  requestPause: () => void;
  requestFinish: () => void;
}

/** Handles every way out of Hole Scoring. None succeeds while an edit is unsaved. */
export function useRoundExit(): RoundExit {
  const navigation = useRootNavigation();
  const { roundStore, refreshQueries } = useServices();
  const { editHole, editRound, pauseRound, finishRound } = useRoundActions();
  const showDialog = useDialog();
  const runFinish = useExclusiveAction();
  const runLeave = useExclusiveAction();
  const getRound = (): Round => selectOpenRound(roundStore.getState());
  const [isEditing] = useState(() => getRound().status === 'finished');

  function confirmWarnings(onConfirm: () => void): void {
    const warnings = describeFinishWarnings(getRound());
    if (warnings.length === 0) {
      onConfirm();
      return;
    }
    showDialog({
      icon: 'clipboard-alert-outline',
      title: 'Is the card complete?',
      message: warnings.join('\n\n'),
      actions: [{ label: isEditing ? 'Done anyway' : 'Finish anyway', onPress: onConfirm }],
      cancelLabel: 'Keep scoring',
    });
  }

  function finishAndShowSummary(): void {
    runFinish(async () => {
      if (await finishRound()) {
        navigation.replace('RoundSummary', { isEditing });
      }
    });
  }

  function pickUpHoles(holes: readonly RoundHole[]): void {
    for (const { number } of holes) {
      editHole(number, (hole) => setQuickStrokes(hole, calculatePickUpStrokes(hole)));
    }
    confirmWarnings(finishAndShowSummary);
  }

  function requestFinish(): void {
    const unscoredHoles = listUnscoredHoles(getRound());
    const [firstHole] = unscoredHoles;
    if (!firstHole) {
      confirmWarnings(finishAndShowSummary);
      return;
    }
    showDialog({
      icon: 'flag-variant-outline',
      title: `${formatCount(unscoredHoles.length, 'hole')} still to score`,
      message: describePickUps(unscoredHoles),
      actions: [
        {
          label: `Go to hole ${firstHole.number}`,
          onPress: () => editRound({ currentHole: firstHole.number }),
        },
        { label: 'Score as picked up', tone: 'tonal', onPress: () => pickUpHoles(unscoredHoles) },
      ],
    });
  }

  // Pause, the system back action and the move to Round Summary all remove this screen.
  usePreventRemove(true, ({ data: { action } }) => {
    function leaveScreen(): void {
      runLeave(async () => {
        // For a finished round, pauseRound only saves.
        if (await pauseRound()) {
          // An Undo toast must not outlive the screen whose round it edits.
          hideToast();
          refreshQueries();
          navigation.dispatch(action);
        }
      });
    }

    const isUnconfirmedEdit = isEditing && action.type !== 'REPLACE';
    if (isUnconfirmedEdit) {
      confirmWarnings(leaveScreen);
    } else {
      leaveScreen();
    }
  });

  return {
    isEditing,
    requestFinish,
    requestPause: () => navigation.popTo('Tabs', { screen: 'Home' }),
  };
}
