import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccessibleGroup } from '../../../../components/AccessibleGroup';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { useLayout } from '../../../../hooks/useLayout';
import { useStyles } from './CurrencyOption.styles';
import type { Currency } from './searchCurrencies';

interface CurrencyOptionProps {
  readonly currency: Currency;
  readonly isSelected: boolean;
  onPress(): void;
}

export function CurrencyOption({
  currency: { code, name },
  isSelected,
  onPress,
}: CurrencyOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useLayout();
  return (
    <AccessibleGroup
      label={t('settings.currency.optionLabel', { code, name })}
      isSelected={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      onPress={onPress}
    >
      <View style={[styles.text, !isLargeText && styles.inlineText]}>
        <AppText
          variant="smallStrong"
          color={isSelected ? 'accent' : 'textSecondary'}
          style={styles.code}
        >
          {code}
        </AppText>
        <AppText style={styles.name}>{name}</AppText>
      </View>
      {isSelected && <Icon name="check" color="accent" />}
    </AccessibleGroup>
  );
}
