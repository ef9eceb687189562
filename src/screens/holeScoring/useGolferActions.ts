import {
  adjustQuickStrokes,
  MAX_HOLE_STROKES,
  removeStroke,
  setQuickStrokes,
  upsertStroke,
} from '@/domain/holeEdits';
import { countHoleStrokes } from '@/domain/scoring';
import { DEFAULT_PUTT } from '@/domain/strokeSuggestion';
import type { RoundHole } from '@/domain/types';
import { useBlockTouches } from '@/hooks/useBlockTouches';
import { useDialog } from '@/hooks/useDialog';
import { useHoleEditor, VIOLATION_MESSAGES } from '@/hooks/useOpenRound';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { hideToast, showToast } from '@/services/toast';

interface GolferActions {
  setCount: (strokeCount: number) => void;
  incrementCount: () => void;
  decrementCount: () => void;
  addStroke: () => void;
  addPutt: () => void;
  editStroke: (strokeId: string) => void;
}

/** The golfer's controls on `hole`. Once strokes are logged, the counter adds and removes them. */
export function useGolferActions(hole: RoundHole): GolferActions {
  const navigation = useRootNavigation();
  const { createId } = useServices();
  const applyEdit = useHoleEditor(hole.number);
  const blockTouches = useBlockTouches();
  const showDialog = useDialog();
  const { strokes, quickStrokes } = hole;
  const isAtStrokeLimit = countHoleStrokes(hole) === MAX_HOLE_STROKES;

  function openStrokeDetail(strokeId?: string): void {
    // An Undo pressed in Stroke Detail would shift the index of the stroke being edited.
    hideToast();
    navigation.navigate('StrokeDetail', { strokeId });
  }

  function addStroke(): void {
    if (quickStrokes !== null) {
      showDialog({
        icon: 'format-list-numbered',
        title: 'Log this hole stroke by stroke?',
        message: `The strokes you log replace your count of ${quickStrokes}, starting from the tee.`,
        actions: [{ label: 'Log strokes', onPress: openStrokeDetail }],
      });
    } else if (isAtStrokeLimit) {
      showToast(VIOLATION_MESSAGES.strokeLimit);
    } else {
      openStrokeDetail();
    }
  }

  function addPutt(): void {
    blockTouches();
    applyEdit((current) => upsertStroke(current, { ...DEFAULT_PUTT, id: createId() }));
  }

  function removeLastStroke(): void {
    const index = strokes.length - 1;
    const stroke = strokes[index];
    if (stroke && applyEdit((current) => removeStroke(current, stroke.id))) {
      showToast(`Stroke ${index + 1} removed`, {
        label: 'Undo',
        onPress: () => applyEdit((current) => upsertStroke(current, stroke, index)),
      });
    }
  }

  function incrementCount(): void {
    if (strokes.length > 0) {
      addStroke();
    } else {
      applyEdit((current) => adjustQuickStrokes(current, 1));
    }
  }

  function decrementCount(): void {
    if (strokes.length > 0) {
      removeLastStroke();
    } else {
      applyEdit((current) => adjustQuickStrokes(current, -1));
    }
  }

  return {
    setCount: (strokeCount) => applyEdit((current) => setQuickStrokes(current, strokeCount)),
    incrementCount,
    decrementCount,
    addStroke,
    addPutt,
    editStroke: openStrokeDetail,
  };
}
