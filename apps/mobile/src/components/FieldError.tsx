import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from './AppText';

interface FieldErrorProps {
  readonly message: string | null | undefined;
  readonly style?: StyleProp<TextStyle>;
}

export function FieldError({ message, style }: FieldErrorProps): ReactElement | null {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="excerpt" tone="danger" style={style}>
      {message}
    </AppText>
  );
}
