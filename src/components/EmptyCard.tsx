import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { useStyles } from './EmptyCard.styles';

interface EmptyCardProps {
  readonly message: string;
}

/** Stands where a section's rows would be. */
export function EmptyCard({ message }: EmptyCardProps): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="small"
      color="textSecondary"
      isCentered
      style={styles.message}
    >
      {message}
    </AppText>
  );
}
