import type { ReactNode } from 'react';
import { type StyleProp, type TextInputProps, View, type ViewStyle } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useFieldError } from '@/hooks/useFieldError';
import { createThemedStyles } from '@/theme/useAppTheme';

import { FieldError } from './FieldError';

/** Paper clips its floating label above this scale. */
const MAX_FONT_SCALE = 1.3;

interface TextFieldProps extends Pick<TextInputProps, 'autoFocus' | 'keyboardType'> {
  label: string;
  accessibilityLabel?: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  prefix?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  accessibilityLabel,
  value,
  onChange,
  error,
  prefix,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { visibleError, handleChange, handleBlur } = useFieldError({ value, error, onChange });
  return (
    <View style={[styles.field, style]}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={accessibilityLabel ?? label}
        value={value}
        onChangeText={handleChange}
        onBlur={handleBlur}
        error={visibleError !== undefined}
        left={prefix ? <TextInput.Affix text={prefix} /> : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
        {...inputProps}
      />
      <FieldError message={visibleError} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 4 },
  input: { height: 52, backgroundColor: colors.surface },
}));
