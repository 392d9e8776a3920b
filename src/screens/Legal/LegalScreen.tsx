import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { TopicList } from '../../components/TopicList';
import { useCloudProviderName } from '../../hooks/useCloudProviderName';
import type { RootScreenProps } from '../../navigation/types';
import { styles } from './LegalScreen.styles';

const TOPICS = {
  terms: [
    { key: 'terms.use', icon: 'cellphone-check' },
    { key: 'terms.subscriptions', icon: 'star-four-points-outline' },
    { key: 'terms.changes', icon: 'swap-vertical' },
    { key: 'terms.records', icon: 'archive-outline' },
    { key: 'terms.estimates', icon: 'calculator-variant-outline' },
    { key: 'terms.warranty', icon: 'scale-balance' },
  ],
  privacy: [
    { key: 'privacy.device', icon: 'cellphone-lock' },
    { key: 'privacy.sync', icon: 'cloud-outline' },
    { key: 'privacy.surfaces', icon: 'bell-outline' },
    { key: 'privacy.purchases', icon: 'credit-card-outline' },
    { key: 'privacy.files', icon: 'tray-arrow-up' },
    { key: 'privacy.deletion', icon: 'trash-can-outline' },
  ],
} as const;

type Topic = (typeof TOPICS)[keyof typeof TOPICS][number];

export function LegalScreen({
  route,
  navigation,
}: RootScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const provider = useCloudProviderName();
  const { page } = route.params;
  const otherPage = page === 'terms' ? 'privacy' : 'terms';

  const topics = TOPICS[page].map(({ key, icon }: Topic) => ({
    icon,
    title: t(`legal.${key}.title`),
    body: t(`legal.${key}.body`, { provider }),
  }));

  return (
    <Screen
      title={t(`legal.${page}.title`)}
      leading="back"
      maxWidth="form"
      contentStyle={styles.content}
    >
      <AppText variant="bodyStrong" style={styles.summary}>
        {t(`legal.${page}.summary`)}
      </AppText>
      <Card>
        <TopicList topics={topics} />
      </Card>
      <Button
        label={t(`legal.${otherPage}.link`)}
        variant="text"
        onPress={() => navigation.replace('Legal', { page: otherPage })}
      />
    </Screen>
  );
}
