import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tier } from '../../engine/tiers';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useNotice } from '../../hooks/useNotice';
import {
  purchaseTier,
  restorePurchases,
  type PurchaseOutcome,
  type RestoreOutcome,
} from '../../store/commands/billingCommands';
import { selectActiveBillingCall } from '../../store/selectors/billingSelectors';
import { selectTier } from '../../store/selectors/tierSelectors';
import type { BillingCall } from '../../store/slices/billingSlice';
import { useCloseOnUpgrade } from './useCloseOnUpgrade';
import { useProducts, type ProductQuery } from './useProducts';

/** A cancellation is the user's own choice and has no message. */
export type ReportedOutcome = Exclude<
  PurchaseOutcome | RestoreOutcome,
  'cancelled'
>;

interface CallResult {
  readonly call: BillingCall;
  readonly outcome: ReportedOutcome;
}

interface Paywall {
  readonly currentTier: Tier;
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
  const activeCall = useAppSelector(selectActiveBillingCall);
  const productQuery = useProducts();
  const [lastResult, setLastResult] = useState<CallResult | null>(null);
  useCloseOnUpgrade(currentTier);

  async function startCall(call: BillingCall): Promise<void> {
    setLastResult(null);
    const outcome =
      call === 'restore'
        ? await dispatch(restorePurchases())
        : await dispatch(purchaseTier(call));
    if (outcome === 'cancelled') {
      return;
    }
    if (navigation.isFocused()) {
      setLastResult({ call, outcome });
    } else {
      showNotice({ message: t(`paywall.outcomes.${outcome}`) });
    }
  }

  return { currentTier, productQuery, activeCall, lastResult, startCall };
}
