import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { usePreferences } from '../hooks/usePreferences';
import { useTheme, type ColorName, type Theme } from '../theme';
import { styles } from './Icon.styles';

export type IconName = MaterialDesignIconsIconName;

/** Mirrored in a right-to-left layout. */
const DIRECTIONAL_ICONS: ReadonlySet<IconName> = new Set<IconName>([
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
]);

interface IconProps {
  readonly name: IconName;
  readonly size?: keyof Theme['iconSize'];
  readonly color?: ColorName;
}

/** Decorative: screen readers skip it. */
export function Icon({
  name,
  size = 'lg',
  color = 'textSecondary',
}: IconProps): ReactElement {
  const { colors, iconSize } = useTheme();
  const { isRightToLeft } = usePreferences();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={iconSize[size]}
      color={colors[color]}
      style={isRightToLeft && DIRECTIONAL_ICONS.has(name) && styles.mirrored}
    />
  );
}
