import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './TextField.styles';

interface FieldErrorProps {
  readonly message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" style={styles.errorRow}>
      <Icon name="alert-circle-outline" size="md" color="error" />
      <AppText variant="small" color="error" style={styles.shrinkingText}>
        {message}
      </AppText>
    </View>
  );
}
