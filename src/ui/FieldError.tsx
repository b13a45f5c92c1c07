import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string | undefined;
  style?: StyleProp<TextStyle>;
}

export function FieldError({ message, style }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text variant="callout" color="danger" accessibilityRole="alert" style={style}>
      {message}
    </Text>
  );
}
