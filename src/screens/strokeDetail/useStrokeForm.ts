import { useState } from 'react';

import { getRoundLayout } from '@/domain/comparison';
import { removeStroke, upsertStroke } from '@/domain/holeEdits';
import { getCurrentHole } from '@/domain/round';
import { chooseClub, type StrokeChoices, suggestStroke } from '@/domain/strokeSuggestion';
import type { Club, RoundHole, Stroke, StrokeDetails } from '@/domain/types';
import { useClubUsages } from '@/hooks/queries';
import { useBlockTouches } from '@/hooks/useBlockTouches';
import { useDialog } from '@/hooks/useDialog';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useHoleEditor, useOpenRound } from '@/hooks/useOpenRound';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';

interface StrokeDraft {
  /** Fixed before the first save, so that a repeated save overwrites instead of adding. */
  strokeId: string;
  index: number;
  storedStroke: Stroke | undefined;
  choices: StrokeChoices;
}

interface StrokeFormState {
  hole: RoundHole;
  stroke: StrokeDetails;
  strokeNumber: number;
  isStored: boolean;
  setChoices: (choices: StrokeChoices) => void;
  setClub: (club: Club) => void;
  saveAndClose: () => void;
  saveAndContinue: () => void;
  requestDelete: () => void;
}

/** Edits the stroke `strokeId` of the current hole, or adds one, and then any that follow. */
export function useStrokeForm(strokeId: string | undefined): StrokeFormState {
  const navigation = useRootNavigation();
  const { createId } = useServices();
  const round = useOpenRound();
  const hole = getCurrentHole(round);
  const clubUsages = useClubUsages(getRoundLayout(round)).data ?? [];
  const applyEdit = useHoleEditor(hole.number);
  const showDialog = useDialog();
  const blockTouches = useBlockTouches();

  function createDraft(index: number): StrokeDraft {
    const storedStroke = hole.strokes[index];
    return {
      index,
      storedStroke,
      strokeId: storedStroke?.id ?? createId(),
      choices: storedStroke ?? {},
    };
  }

  const [draft, setDraft] = useState(() =>
    createDraft(
      strokeId ? hole.strokes.findIndex(({ id }) => id === strokeId) : hole.strokes.length,
    ),
  );
  const stroke = suggestStroke(
    { ...hole, strokes: hole.strokes.slice(0, draft.index) },
    clubUsages,
    draft.choices,
  );
  const note = stroke.note.trim();
  const disableGuard = useDiscardGuard(
    note !== (draft.storedStroke?.note ?? ''),
    'The note on this stroke has not been saved.',
  );

  function closeScreen(): void {
    // The second tap of a double tap can arrive after the first has closed the screen.
    if (navigation.isFocused()) {
      disableGuard();
      navigation.goBack();
    }
  }

  function saveStroke(): boolean {
    return applyEdit((current) =>
      upsertStroke(current, { ...stroke, note, id: draft.strokeId }, draft.index),
    );
  }

  function deleteStroke(): void {
    if (applyEdit((current) => removeStroke(current, draft.strokeId))) {
      closeScreen();
    }
  }

  return {
    hole,
    stroke,
    strokeNumber: draft.index + 1,
    isStored: draft.storedStroke !== undefined,
    setChoices: (choices) =>
      setDraft((current) => ({ ...current, choices: { ...current.choices, ...choices } })),
    setClub: (club) =>
      setDraft((current) => ({ ...current, choices: chooseClub(current.choices, club) })),
    saveAndClose() {
      if (saveStroke()) {
        closeScreen();
      }
    },
    saveAndContinue() {
      if (saveStroke()) {
        blockTouches();
        setDraft(createDraft(draft.index + 1));
      }
    },
    requestDelete: () =>
      showDialog({
        icon: 'trash-can-outline',
        title: `Delete stroke ${draft.index + 1}?`,
        message: `It will be taken off your score on hole ${hole.number}.`,
        actions: [{ label: 'Delete stroke', tone: 'destructive', onPress: deleteStroke }],
      }),
  };
}
