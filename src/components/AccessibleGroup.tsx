import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from './Touchable';

interface AccessibleGroupProps {
  /** Read in place of the children. */
  readonly label: string;
  /** Makes a pressable group a radio button. */
  readonly isSelected?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
  onPress?(): void;
}

/** One stop for a screen reader, which is a button if it has `onPress`. */
export function AccessibleGroup({
  label,
  isSelected,
  onPress,
  ...viewProps
}: AccessibleGroupProps): ReactElement {
  if (!onPress) {
    return <View {...viewProps} accessible role="group" aria-label={label} />;
  }
  return (
    <Touchable
      {...viewProps}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
    />
  );
}
