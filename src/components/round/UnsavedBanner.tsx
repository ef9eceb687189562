import type { ReactNode } from 'react';

import { useHasFailedSave, useRoundActions } from '@/hooks/useOpenRound';

import { Button } from '../Button';

/** Shown from a failed write until every edit of the open round is stored. */
export function UnsavedBanner(): ReactNode {
  const hasFailedSave = useHasFailedSave();
  const { saveChanges } = useRoundActions();
  return (
    hasFailedSave && (
      <Button
        isCompact
        tone="error"
        icon="alert-circle-outline"
        label="Not saved · Retry"
        onPress={saveChanges}
      />
    )
  );
}
