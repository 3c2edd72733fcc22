import type { ReactElement } from 'react';
import { Text } from './Text';

export function FieldError({
  message,
  className,
}: {
  message: string;
  className?: string;
}): ReactElement {
  return (
    <Text role="alert" variant="secondary" tone="destructive" className={className}>
      {message}
    </Text>
  );
}
