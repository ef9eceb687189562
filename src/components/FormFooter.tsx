import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Row } from './Layout';

interface FormFooterProps extends ComponentProps<typeof Button> {
  children: ReactNode;
}

/** A form's live summary beside its submit button. */
export function FormFooter({ children, ...buttonProps }: FormFooterProps): ReactNode {
  return (
    <Row wraps>
      <View style={styles.summary}>{children}</View>
      <Button grows style={styles.button} {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: '42%' },
  button: { minWidth: '52%' },
});
