import type { ReactElement } from 'react';
import { Text } from './Text';

export function Failure({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text variant="label" tone="bad" role="alert">
      {message}
    </Text>
  );
}
