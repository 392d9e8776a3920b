import { useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useRuntime } from '../../hooks/useRuntime';

/** Tries to open storage again. */
export function RetryButton(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isRetrying, startRetry] = useTransition();
  return (
    <Button
      label={t('common.tryAgain')}
      isBusy={isRetrying}
      onPress={() => startRetry(runtime.start)}
    />
  );
}
