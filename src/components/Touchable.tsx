import type { ReactElement, ReactNode, Ref } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

interface TouchableProps extends Omit<
  TouchableRippleProps,
  'children' | 'style'
> {
  readonly style?: StyleProp<ViewStyle>;
  readonly ref?: Ref<View>;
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
