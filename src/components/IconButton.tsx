import type { ReactElement } from 'react';
import type { ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { styles } from './IconButton.styles';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: IconName;
  readonly accessibilityLabel: string;
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  accessibilityLabel,
  color = 'text',
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
