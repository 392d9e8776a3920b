import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { styles } from './OverviewLayout.styles';

interface OverviewLayoutProps {
  /** A series of cards. */
  readonly overview: ReactNode;
  /** Renders a list that scrolls, with `header` above its rows. */
  renderList(header: ReactNode): ReactElement;
}

/** Puts the overview in the list's header, or in a column beside it in a wide window. */
export function OverviewLayout({
  overview,
  renderList,
}: OverviewLayoutProps): ReactElement {
  const { isWide } = useLayout();
  return (
    <View style={styles.columns}>
      {isWide && (
        <ScrollView
          style={styles.column}
          contentContainerStyle={styles.overview}
        >
          {overview}
        </ScrollView>
      )}
      <View style={styles.column}>{renderList(isWide ? null : overview)}</View>
    </View>
  );
}
