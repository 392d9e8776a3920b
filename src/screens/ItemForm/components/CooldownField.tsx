import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { TextField } from '../../../components/TextField';
import {
  COOLDOWN_UNITS,
  getCooldownLength,
  PRESET_COOLDOWN_SECONDS,
} from '../../../engine/input/cooldownLength';
import { getVisibleError } from '../../../engine/input/parseResult';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CooldownChoice, CooldownInput } from '../useCooldownInput';
import { styles } from './CooldownField.styles';

interface CooldownFieldProps {
  readonly input: CooldownInput;
  readonly isEmptyErrorHidden: boolean;
  readonly ref: Ref<TextInput>;
}

export function CooldownField({
  input: { choice, customLength, result, setChoice, updateCustomLength },
  isEmptyErrorHidden,
  ref,
}: CooldownFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatCooldown } = useFormatter();
  const { unit } =
    choice === 'custom' ? customLength : getCooldownLength(choice);
  const error = getVisibleError(result, isEmptyErrorHidden);

  function selectChoice(selectedChoice: CooldownChoice): void {
    Keyboard.dismiss();
    setChoice(selectedChoice);
  }

  return (
    <View style={styles.field}>
      <ChoiceChips<CooldownChoice>
        label={t('itemForm.cooldown.label')}
        options={[
          ...PRESET_COOLDOWN_SECONDS.map(seconds => ({
            value: seconds,
            label: formatCooldown(seconds),
          })),
          { value: 'custom', label: t('itemForm.cooldown.custom') },
        ]}
        value={choice}
        onChange={selectChoice}
      />
      {choice === 'custom' && (
        <Card style={styles.customLength}>
          <TextField
            ref={ref}
            label={t('itemForm.cooldown.length')}
            value={customLength.countText}
            error={error && t(`itemForm.cooldown.errors.${error}`)}
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            onChangeText={countText => updateCustomLength({ countText })}
          />
          <ChoiceChips
            isLabelHidden
            label={t('itemForm.cooldown.unit')}
            options={COOLDOWN_UNITS.map(value => ({
              value,
              label: t(`itemForm.cooldown.units.${value}`),
            }))}
            value={unit}
            onChange={value => updateCustomLength({ unit: value })}
          />
        </Card>
      )}
      {unit === 'month' && (
        <AppText variant="small" color="textSecondary">
          {t('itemForm.cooldown.monthHint')}
        </AppText>
      )}
    </View>
  );
}
