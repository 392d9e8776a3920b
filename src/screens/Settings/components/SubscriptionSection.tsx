import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { useSubscription } from './useSubscription';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subscription = useSubscription();
  const { isSubscribed, activeCall } = subscription;
  const planAction = isSubscribed ? 'manage' : 'seePlans';
  const openPaywall = (): void => navigation.navigate('Paywall');

  return (
    <>
      <SectionLabel label={t('settings.subscription.title')} />
      <ListCard>
        <ListRow
          icon="star-four-points-outline"
          title={subscription.planName}
          subtitle={subscription.statusText}
          trailing={
            <Badge
              label={t(`settings.subscription.${planAction}`)}
              tone="accent"
            />
          }
          onPress={isSubscribed ? subscription.openManagement : openPaywall}
        />
        {isSubscribed && (
          <ListRow
            icon="swap-vertical"
            title={t('settings.subscription.changePlan')}
            hasChevron
            onPress={openPaywall}
          />
        )}
        <ListRow
          icon="restore"
          title={t('settings.subscription.restore')}
          hasChevron
          isBusy={activeCall === 'restore'}
          isDisabled={activeCall !== null}
          onPress={subscription.startRestore}
        />
      </ListCard>
    </>
  );
}
