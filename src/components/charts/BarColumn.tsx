import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { AccessibleGroup } from '../AccessibleGroup';
import { AppText } from '../AppText';
import {
  BAR_RADIUS,
  MAX_BAR_HEIGHT,
  MIN_BAR_HEIGHT,
  styles,
} from './BarColumn.styles';
import { UNSELECTED_BAR_OPACITY } from './barOpacity';

interface BarColumnProps {
  readonly label: string;
  readonly value: string;
  /** The height as a share of the tallest bar's, from 0 to 1. */
  readonly fraction: number;
  readonly accessibilityLabel: string;
  readonly isSelected: boolean;
  onPress?(): void;
}

export function BarColumn({
  label,
  value,
  fraction,
  accessibilityLabel,
  isSelected,
  onPress,
}: BarColumnProps): ReactElement {
  const { colors } = useTheme();
  const height = Math.max(
    MIN_BAR_HEIGHT,
    Math.round(fraction * MAX_BAR_HEIGHT),
  );
  const variant = isSelected ? 'captionStrong' : 'caption';

  return (
    <AccessibleGroup
      label={accessibilityLabel}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.column}
    >
      <AppText
        variant={variant}
        color={isSelected ? 'text' : 'textSecondary'}
        isTabular
      >
        {value}
      </AppText>
      <Svg width="76%" height={height}>
        <Rect
          width="100%"
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={fraction > 0 ? colors.accent : colors.track}
          fillOpacity={isSelected ? 1 : UNSELECTED_BAR_OPACITY}
        />
      </Svg>
      <AppText
        variant={variant}
        color={isSelected ? 'accent' : 'textSecondary'}
        style={[
          styles.label,
          isSelected && { backgroundColor: colors.accentTint },
        ]}
      >
        {label}
      </AppText>
    </AccessibleGroup>
  );
}
