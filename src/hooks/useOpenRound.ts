import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useStore } from 'zustand';

import { type HoleEdit, type HoleViolation, MAX_HOLE_STROKES } from '@/domain/holeEdits';
import type { Round } from '@/domain/types';
import { showToast } from '@/services/toast';
import { type RoundActions, selectOpenRound } from '@/stores/roundStore';

import { useServices } from './useServices';

export const VIOLATION_MESSAGES: Record<HoleViolation, string> = {
  strokeLimit: `A hole can have at most ${MAX_HOLE_STROKES} strokes, penalties included.`,
  scoreRequired: 'A finished round needs your score on every hole.',
};

export function useOpenRound(): Round {
  return useStore(useServices().roundStore, selectOpenRound);
}

export function useRoundActions(): RoundActions {
  return useStore(useServices().roundStore, (state) => state.actions);
}

export function useHasFailedSave(): boolean {
  return useStore(useServices().roundStore, (state) => state.hasFailedSave);
}

/** Returns a function that applies an edit with a haptic, or shows why not and returns false. */
export function useHoleEditor(holeNumber: number): (edit: HoleEdit) => boolean {
  const { editHole } = useRoundActions();
  return (edit) => {
    const violation = editHole(holeNumber, edit);
    if (violation) {
      showToast(VIOLATION_MESSAGES[violation]);
      return false;
    }
    void impactAsync(ImpactFeedbackStyle.Light);
    return true;
  };
}
