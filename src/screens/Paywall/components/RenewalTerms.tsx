import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { styles } from './RenewalTerms.styles';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function RenewalTerms(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('paywall.renewalTerms')}
      </AppText>
      <View style={styles.links}>
        {LEGAL_PAGES.map(page => (
          <Button
            key={page}
            label={t(`legal.${page}.title`)}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </View>
    </View>
  );
}
