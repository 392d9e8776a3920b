import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { useStyles } from './TextField.styles';

interface FieldErrorProps {
  readonly message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  const styles = useStyles();
  return (
    <LiveRegion role="alert" announcement={message} style={styles.errorRow}>
      <Icon name="alert-circle-outline" size="md" color="error" />
      <AppText variant="small" color="error" style={styles.shrinkingText}>
        {message}
      </AppText>
    </LiveRegion>
  );
}
