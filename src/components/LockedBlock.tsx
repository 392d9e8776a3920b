import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REQUIRED_TIER, type Feature } from '../engine/tiers';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { styles } from './LockedBlock.styles';

interface LockedBlockProps {
  readonly feature: Feature;
  /** The heading that the block has when unlocked. */
  readonly title: string;
  /** One sentence on what the block holds. */
  readonly description: string;
}

export function LockedBlock({
  feature,
  title,
  description,
}: LockedBlockProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tier = t(`common.tiers.${REQUIRED_TIER[feature]}`);
  return (
    <Card title={title}>
      <View style={styles.text}>
        <AppText>{description}</AppText>
        <AppText variant="small" color="textSecondary">
          {t('common.locked.dataIsKept')}
        </AppText>
      </View>
      <Button
        label={t('common.locked.unlock', { tier })}
        variant="tonal"
        icon="lock-outline"
        isCompact
        style={styles.button}
        onPress={() => navigation.navigate('Paywall', { feature })}
      />
    </Card>
  );
}
