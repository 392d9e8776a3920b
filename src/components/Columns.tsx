import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { styles } from './Columns.styles';

interface ColumnsProps {
  readonly isSideBySide: boolean;
  readonly first: ReactNode;
  readonly second: ReactNode;
}

/** Two series of cards. The tree is the same in both layouts, so a resize keeps their state. */
export function Columns({
  isSideBySide,
  first,
  second,
}: ColumnsProps): ReactElement {
  const columnStyle = [styles.stack, isSideBySide && styles.column];
  return (
    <View style={isSideBySide ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}
