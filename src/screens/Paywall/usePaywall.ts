import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaidTier, Tier } from '../../engine/tiers';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNotice } from '../../hooks/useNotice';
import {
  purchaseTier,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../store/commands/billingCommands';
import {
  selectActiveBillingCall,
  selectScheduledTier,
} from '../../store/selectors/billingSelectors';
import { selectTier } from '../../store/selectors/tierSelectors';
import type { BillingCall } from '../../store/slices/billingSlice';
import { useCloseOnUpgrade } from './useCloseOnUpgrade';
import { useProducts, type ProductQuery } from './useProducts';

/** The outcomes that keep the Paywall open with a banner. */
export type BannerOutcome = Exclude<
  PurchaseOutcome | RestoreOutcome,
  'purchased' | 'deferred' | 'cancelled'
>;

interface CallResult {
  readonly call: BillingCall;
  readonly outcome: BannerOutcome;
}

interface Paywall {
  readonly currentTier: Tier;
  readonly scheduledTier: PaidTier | null;
  readonly productQuery: ProductQuery;
  readonly activeCall: BillingCall | null;
  readonly lastResult: CallResult | null;
  startCall(call: BillingCall): Promise<void>;
}

export function usePaywall(): Paywall {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const currentTier = useAppSelector(selectTier);
  const scheduledTier = useAppSelector(selectScheduledTier);
  const activeCall = useAppSelector(selectActiveBillingCall);
  const productQuery = useProducts();
  const [lastResult, setLastResult] = useState<CallResult | null>(null);
  useCloseOnUpgrade(currentTier);

  /** A call can finish after the Paywall has closed. */
  function reportOutcome(call: BillingCall, outcome: BannerOutcome): void {
    if (navigation.isFocused()) {
      setLastResult({ call, outcome });
    } else {
      showNotice({ message: t(`paywall.outcomes.${outcome}`) });
    }
  }

  async function startPurchase(tier: PaidTier): Promise<void> {
    const outcome = await dispatch(purchaseTier(tier));
    switch (outcome) {
      case 'cancelled':
        break;
      case 'purchased':
        showNotice({
          message: t('paywall.outcomes.purchased', {
            tier: t(`common.tiers.${tier}`),
          }),
        });
        break;
      case 'deferred':
        showNotice({ message: t('paywall.outcomes.deferred') });
        if (navigation.isFocused()) {
          navigation.goBack();
        }
        break;
      default:
        reportOutcome(tier, outcome);
    }
  }

  async function startCall(call: BillingCall): Promise<void> {
    setLastResult(null);
    if (call === 'restore') {
      reportOutcome(call, await dispatch(restorePurchases()));
    } else {
      await startPurchase(call);
    }
  }

  return {
    currentTier,
    scheduledTier,
    productQuery,
    activeCall,
    lastResult,
    startCall,
  };
}
