import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type HandicapDraft, setHandicapText } from '@/domain/input';

import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';

interface HandicapControlProps {
  accessibilityLabel?: string;
  draft: HandicapDraft;
  onChange: (draft: HandicapDraft) => void;
}

interface HandicapIndexFieldProps extends HandicapControlProps {
  label: string;
  error: string | undefined;
  style?: StyleProp<ViewStyle>;
}

export function HandicapIndexField({
  draft,
  onChange,
  ...fieldProps
}: HandicapIndexFieldProps): ReactNode {
  return (
    <TextField
      keyboardType="decimal-pad"
      prefix={draft.isPlus ? '+' : undefined}
      value={draft.text}
      onChange={(text) => onChange(setHandicapText(draft, text))}
      {...fieldProps}
    />
  );
}

/** Accompanies every index field, because the iOS decimal pad has no sign key. */
export function PlusHandicapSwitch({
  accessibilityLabel,
  draft,
  onChange,
}: HandicapControlProps): ReactNode {
  return (
    <SwitchRow
      label="Plus handicap"
      accessibilityLabel={accessibilityLabel}
      hint="Better than scratch"
      value={draft.isPlus}
      onChange={(isPlus) => onChange({ ...draft, isPlus })}
    />
  );
}
