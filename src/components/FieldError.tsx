import type { ReactNode } from 'react';

import { AppText } from './AppText';

interface FieldErrorProps {
  message: string | undefined;
  align?: 'right';
}

export function FieldError({ message, align }: FieldErrorProps): ReactNode {
  if (!message) {
    return null;
  }
  return (
    <AppText variant="caption" color="error" role="alert" aria-live="polite" align={align}>
      {message}
    </AppText>
  );
}
