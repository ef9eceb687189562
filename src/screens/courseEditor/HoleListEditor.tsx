import { type ReactNode, useRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { createRange } from '@/domain/collections';
import {
  assignStrokeIndexes,
  type CourseDraft,
  getHolesInPlay,
  type HoleDraft,
  suggestRenumbering,
} from '@/domain/courseDraft';
import type { DraftUpdater } from '@/stores/useDraft';
import { GUTTER } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

import { HoleEditorRow } from './HoleEditorRow';

interface HoleListEditorProps {
  draft: CourseDraft;
  holeErrors: readonly (string | undefined)[];
  updateDraft: DraftUpdater<CourseDraft>;
}

export function HoleListEditor({ draft, holeErrors, updateDraft }: HoleListEditorProps): ReactNode {
  const styles = useStyles();
  const inputsRef = useRef(new Map<number, TextInput | null>());
  const holes = getHolesInPlay(draft);
  const renumberedIndexes = suggestRenumbering(draft);
  const hasNoStrokeIndex = holes.every((hole) => hole.strokeIndex === '');

  function updateHole(holeNumber: number, fields: Partial<HoleDraft>): void {
    updateDraft((current) => ({
      holes: current.holes.map((hole) =>
        hole.number === holeNumber ? { ...hole, ...fields } : hole,
      ),
    }));
  }

  function setStrokeIndexes(strokeIndexes: readonly number[]): void {
    updateDraft((current) => ({ holes: assignStrokeIndexes(current.holes, strokeIndexes) }));
  }

  function registerInput(holeNumber: number, input: TextInput | null): void {
    inputsRef.current.set(holeNumber, input);
  }

  function focusNextInput(holeNumber: number): void {
    const nextInput = inputsRef.current.get(holeNumber + 1);
    if (nextInput) {
      nextInput.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  return (
    <>
      <Card isFlush>
        <Row aria-hidden justify="space-between" style={styles.header}>
          <AppText variant="label" color="primary" isGridCell>
            Hole
          </AppText>
          <AppText variant="label" color="primary" isGridCell>
            Par
          </AppText>
          <AppText variant="label" color="primary" isGridCell>
            Stroke index
          </AppText>
        </Row>
        {holes.map((hole, index) => (
          <HoleEditorRow
            key={hole.number}
            hole={hole}
            error={holeErrors[index]}
            onChange={updateHole}
            onComplete={focusNextInput}
            registerInput={registerInput}
          />
        ))}
      </Card>
      {renumberedIndexes && (
        <Notice
          message="This card numbers its nine holes out of 18. Niblick needs 1 to 9, in the same order."
          actionLabel="Renumber 1–9"
          onPress={() => setStrokeIndexes(renumberedIndexes)}
        />
      )}
      {hasNoStrokeIndex && (
        <Row wraps justify="space-between">
          <AppText variant="caption">No stroke indexes on the card?</AppText>
          <Button
            isCompact
            tone="tonal"
            label="Number in order"
            onPress={() => setStrokeIndexes(createRange(1, holes.length))}
          />
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: GUTTER,
    paddingVertical: 9,
    backgroundColor: colors.primaryContainer,
  },
}));
