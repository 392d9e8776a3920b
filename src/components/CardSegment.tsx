import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './CardSegment.styles';

interface CardSegmentProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly children: ReactNode;
}

/** One row of a virtualised list. Consecutive segments look like one `ListCard`. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      {children}
      {!isFirst && <View style={styles.divider} />}
    </View>
  );
}
