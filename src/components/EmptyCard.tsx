import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';

interface EmptyCardProps {
  readonly message: string;
}

/** Stands where a section's rows would be. */
export function EmptyCard({ message }: EmptyCardProps): ReactElement {
  return (
    <Card>
      <AppText variant="small" color="textSecondary" isCentered>
        {message}
      </AppText>
    </Card>
  );
}
