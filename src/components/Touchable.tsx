import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

interface TouchableProps extends Omit<
  TouchableRippleProps,
  'children' | 'style'
> {
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** A pressable area with the platform's press feedback. Its role defaults to `button`. */
export function Touchable({
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple borderless role="button" {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
