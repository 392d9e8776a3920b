import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { useStyles } from './FailureScreen.styles';

/** Fills the window in place of the navigator. */
export function FailureScreen(
  props: ComponentProps<typeof EmptyState>,
): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}
