import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { FREE_ITEM_LIMIT } from '../../../engine/tiers';
import { useAppDispatch } from '../../../hooks/useAppDispatch';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotice } from '../../../hooks/useNotice';
import { useServices } from '../../../hooks/useServices';
import {
  getBillingErrorCode,
  restorePurchases,
} from '../../../store/commands/billingCommands';
import {
  selectActiveBillingCall,
  selectSubscriptionStatus,
} from '../../../store/selectors/billingSelectors';
import type { BillingCall } from '../../../store/slices/billingSlice';

interface Subscription {
  /** Also true while unverified, because the store may still be charging. */
  readonly isSubscribed: boolean;
  readonly planName: string;
  readonly statusText: string;
  readonly activeCall: BillingCall | null;
  openManagement(): Promise<void>;
  startRestore(): Promise<void>;
}

export function useSubscription(): Subscription {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const { formatFullDate } = useFormatter();
  const status = useAppSelector(selectSubscriptionStatus, shallowEqual);
  const activeCall = useAppSelector(selectActiveBillingCall);
  const isSubscribed = status.kind !== 'free';
  const tierName = t(`common.tiers.${isSubscribed ? status.tier : 'free'}`);

  function getStatusText(): string {
    if (status.kind === 'free') {
      return t('settings.subscription.status.free', { limit: FREE_ITEM_LIMIT });
    }
    if (status.kind === 'unverified') {
      return t('settings.subscription.status.unverified');
    }
    const tier = t(
      `common.tiers.${status.kind === 'changing' ? status.nextTier : status.tier}`,
    );
    const key = `settings.subscription.status.${status.kind}` as const;
    return status.periodEnd === null
      ? t(`${key}.undated`, { tier })
      : t(`${key}.dated`, { tier, date: formatFullDate(status.periodEnd) });
  }

  return {
    isSubscribed,
    planName: t('settings.subscription.plan', { tier: tierName }),
    statusText: getStatusText(),
    activeCall,
    async openManagement(): Promise<void> {
      try {
        await services.billing.openSubscriptionManagement();
      } catch (error) {
        services.logError('Opening subscription management failed', error);
        const code = getBillingErrorCode(error);
        showNotice({ message: t(`paywall.outcomes.${code}`) });
      }
    },
    async startRestore(): Promise<void> {
      const outcome = await dispatch(restorePurchases());
      showNotice({ message: t(`paywall.outcomes.${outcome}`) });
    },
  };
}
