import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { MonthIndex } from '../engine/calendar';
import type { MonthBounds } from '../engine/history';
import { useFormatter } from '../hooks/useFormatter';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LiveRegion } from './LiveRegion';
import { styles } from './MonthStepper.styles';

/** The longest month name must fit between the buttons at 320 points. */
const MAX_LABEL_FONT_SCALE = 1.5;

export interface MonthStepperProps {
  readonly month: MonthIndex;
  readonly bounds: MonthBounds;
  readonly style?: StyleProp<ViewStyle>;
  onChange(month: MonthIndex): void;
}

export function MonthStepper({
  month,
  bounds,
  style,
  onChange,
}: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const label = useFormatter().formatMonthYear(month);
  // The month that a screen opens with is not announced.
  const [hasStepped, setHasStepped] = useState(false);
  const hasPrevious = month > bounds.firstMonth;
  const hasNext = month < bounds.lastMonth;

  function stepMonth(offset: number): void {
    setHasStepped(true);
    onChange(month + offset);
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="chevron-left"
        color={hasPrevious ? 'accent' : 'outline'}
        accessibilityLabel={t('stats.previousMonth')}
        isDisabled={!hasPrevious}
        onPress={() => stepMonth(-1)}
      />
      <LiveRegion announcement={hasStepped ? label : null} style={styles.label}>
        <AppText
          variant="bodyStrong"
          isCentered
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </AppText>
      </LiveRegion>
      <IconButton
        icon="chevron-right"
        color={hasNext ? 'accent' : 'outline'}
        accessibilityLabel={t('stats.nextMonth')}
        isDisabled={!hasNext}
        onPress={() => stepMonth(1)}
      />
    </View>
  );
}
