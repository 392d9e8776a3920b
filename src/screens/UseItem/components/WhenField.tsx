import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { Touchable } from '../../../components/Touchable';
import type { UseTimeError } from '../../../engine/input/validateUseTime';
import type { Timestamp } from '../../../engine/records';
import { useServices } from '../../../hooks/useServices';
import { DetailRow } from './DetailRow';
import { useStyles } from './WhenField.styles';

const OPTIONS = ['now', 'earlier'] as const;

interface WhenFieldProps {
  /** Null for "Now". */
  readonly earlierTime: Timestamp | null;
  readonly now: Timestamp;
  readonly error: UseTimeError | null;
  onChange(earlierTime: Timestamp | null): void;
}

export function WhenField({
  earlierTime,
  now,
  error,
  onChange,
}: WhenFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const selectedOption = earlierTime === null ? 'now' : 'earlier';

  return (
    <>
      <DetailRow icon="calendar-blank-outline" label={t('useItem.when.label')}>
        <View
          role="radiogroup"
          aria-label={t('useItem.when.label')}
          style={styles.options}
        >
          {OPTIONS.map(option => {
            const isSelected = option === selectedOption;
            return (
              <Touchable
                key={option}
                role="radio"
                aria-checked={isSelected}
                onPress={() =>
                  onChange(option === 'now' ? null : (earlierTime ?? now))
                }
                style={styles.option}
              >
                <View style={[styles.pill, isSelected && styles.selectedPill]}>
                  <AppText
                    variant="smallStrong"
                    color={isSelected ? 'accent' : 'textSecondary'}
                  >
                    {t(`useItem.when.${option}`)}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
      </DetailRow>
      {earlierTime !== null && (
        <View style={styles.picker}>
          <DateTimePicker
            value={earlierTime}
            maximum={now}
            accessibilityLabel={t('useItem.when.picker')}
            onChange={onChange}
          />
          {error && <FieldError message={t(`useItem.when.${error}`)} />}
        </View>
      )}
    </>
  );
}
