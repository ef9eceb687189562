import debounce from 'lodash.debounce';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { NoteField } from '@/components/NoteField';
import { MAX_TEXT_LENGTH } from '@/domain/input';
import { useRoundActions } from '@/hooks/useOpenRound';
import { RADIUS } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useAppTheme';

const SAVE_DEBOUNCE_MS = 500;
const SAVE_MAX_WAIT_MS = 3000;

/** Saves as it is typed, and at once when the app leaves the foreground. */
export function RoundNoteField({ note }: { note: string }): ReactNode {
  const styles = useStyles();
  const { setNote, saveChanges } = useRoundActions();
  const [scheduleSave] = useState(() =>
    debounce(() => void saveChanges(), SAVE_DEBOUNCE_MS, { maxWait: SAVE_MAX_WAIT_MS }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', scheduleSave.flush);
    return () => subscription.remove();
  }, [scheduleSave]);

  function handleChange(text: string): void {
    setNote(text);
    scheduleSave();
  }

  return (
    <NoteField
      label="Round note"
      placeholder="Add a note about this round"
      maxLength={MAX_TEXT_LENGTH.roundNote}
      value={note}
      onChange={handleChange}
      style={styles.field}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
