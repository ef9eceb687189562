import type { ReactNode } from 'react';
import { type StyleProp, TextInput, View, type ViewStyle } from 'react-native';

import { GUTTER } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';
import { createThemedStyles, useAppTheme } from '@/theme/useAppTheme';

import { AppText } from './AppText';

interface NoteFieldProps {
  label: string;
  placeholder: string;
  maxLength: number;
  value: string;
  onChange: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function NoteField({
  label,
  placeholder,
  maxLength,
  value,
  onChange,
  style,
}: NoteFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View style={style}>
      <TextInput
        multiline
        scrollEnabled={false}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.progress}
        maxLength={maxLength}
        value={value}
        onChangeText={onChange}
        style={[TEXT_STYLES.body, styles.input]}
      />
      {value !== '' && (
        <AppText
          variant="footnote"
          align="right"
          style={styles.counter}
        >{`${value.length}/${maxLength}`}</AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 14, color: colors.onSurface },
  counter: { marginTop: -12, paddingHorizontal: GUTTER, paddingBottom: 8 },
}));
