import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useStyles } from './BackupSheet.styles';

interface RestoreProgressProps {
  readonly label: string;
  /** From 0 to 1. Undefined for the commit, which is one atomic step. */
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
        indeterminate={fraction === undefined}
        progress={fraction}
        style={styles.progressBar}
      />
    </View>
  );
}
