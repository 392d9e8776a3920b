import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useStyles } from './BackupSheet.styles';

interface RestoreProgressProps {
  readonly label: string;
  /** From 0 to 1. Reading the file (0) and the atomic commit (undefined) are indeterminate. */
  readonly fraction?: number;
}

export function RestoreProgress({
  label,
  fraction,
}: RestoreProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <ProgressBar
        aria-label={label}
        indeterminate={!fraction}
        progress={fraction}
        style={styles.progressBar}
      />
    </View>
  );
}
