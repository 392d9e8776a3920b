import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useLayout } from '../../hooks/useLayout';
import { usePreferences } from '../../hooks/usePreferences';
import { useTheme } from '../../theme';
import { AccessibleGroup } from '../AccessibleGroup';
import { AppText } from '../AppText';
import { BAR_HEIGHT, styles } from './BarRow.styles';
import { UNSELECTED_BAR_OPACITY } from './barOpacity';

interface BarRowProps {
  readonly label: string;
  readonly value: string;
  /** The filled share of the bar, from 0 to 1. */
  readonly fraction: number;
  readonly accessibilityLabel: string;
  /** Shown before the label, such as an emoji. */
  readonly leading?: ReactNode;
  /** Secondary text before the value. */
  readonly detail?: string;
  /** Omit it in a chart without a selection. */
  readonly isSelected?: boolean;
  onPress?(): void;
}

export function BarRow({
  label,
  value,
  fraction,
  accessibilityLabel,
  leading,
  detail,
  isSelected,
  onPress,
}: BarRowProps): ReactElement {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const { isRightToLeft } = usePreferences();
  const percent = 100 * fraction;
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

  return (
    <AccessibleGroup
      label={accessibilityLabel}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View style={!isLargeText && styles.line}>
        <View style={[styles.line, !isLargeText && styles.fill]}>
          {leading}
          <AppText
            variant={isSelected ? 'smallStrong' : 'small'}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
        <View style={styles.values}>
          {detail !== undefined && (
            <AppText variant="caption" color="textSecondary" isTabular>
              {detail}
            </AppText>
          )}
          <View style={detail !== undefined && styles.alignedValue}>
            <AppText
              variant="small"
              isTabular
              style={isSelected !== false && styles.boldValue}
            >
              {value}
            </AppText>
          </View>
        </View>
      </View>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...shape} width="100%" fill={colors.track} />
        <Rect
          {...shape}
          x={isRightToLeft ? `${100 - percent}%` : 0}
          width={`${percent}%`}
          fill={colors.accent}
          fillOpacity={isSelected === false ? UNSELECTED_BAR_OPACITY : 1}
        />
      </Svg>
    </AccessibleGroup>
  );
}
