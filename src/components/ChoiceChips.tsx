import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { useStyles } from './ChoiceChips.styles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceChipsProps<Value> {
  /** Also the group's accessible name. */
  readonly label: string;
  readonly isLabelHidden?: boolean;
  readonly options: readonly {
    readonly value: Value;
    readonly label: string;
  }[];
  readonly value: Value | null;
  onChange(value: Value): void;
}

/** A radio group. Paper's Chip has no checked state and is shorter than a touch target. */
export function ChoiceChips<Value extends string | number>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="overline" color="textSecondary">
          {label}
        </AppText>
      )}
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              {isSelected && <Icon name="check" size="sm" color="onAccent" />}
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                color={isSelected ? 'onAccent' : 'text'}
                style={styles.chipLabel}
              >
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
