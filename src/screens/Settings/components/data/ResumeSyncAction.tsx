import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { useAppSelector } from '../../../../hooks/useAppSelector';
import { useRuntime } from '../../../../hooks/useRuntime';
import {
  selectIsBackingOff,
  selectIsSyncRunning,
  type SyncProblem,
} from '../../../../store/selectors/syncSelectors';
import { AccountChangeAction } from './AccountChangeAction';

interface ResumeSyncActionProps {
  readonly problem: SyncProblem;
  /** The cloud's display name. */
  readonly provider: string;
}

export function ResumeSyncAction({
  problem,
  provider,
}: ResumeSyncActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isRunning = useAppSelector(selectIsSyncRunning);
  const isBackingOff = useAppSelector(selectIsBackingOff);

  if (problem === 'accountChanged') {
    return <AccountChangeAction provider={provider} />;
  }
  if (problem === 'subscriptionEnded') {
    return (
      <Button
        label={t('sync.renew')}
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate('Paywall', { feature: 'cloudSync' })}
      />
    );
  }
  if (problem === 'consentRequired' || isBackingOff) {
    return (
      <AppText variant="small" color="textSecondary">
        {t(isBackingOff ? 'sync.backoffHint' : 'sync.consentHint')}
      </AppText>
    );
  }
  return (
    <Button
      label={t('common.tryAgain')}
      variant="tonal"
      isCompact
      isBusy={isRunning}
      onPress={runtime.sync}
    />
  );
}
