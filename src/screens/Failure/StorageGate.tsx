import { useTransition, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRuntime } from '../../hooks/useRuntime';
import { selectStorageStatus } from '../../store/selectors/dataSelectors';
import { FailureScreen } from './FailureScreen';
import { useStyles } from './FailureScreen.styles';

/** Renders `children` only once storage has opened. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const runtime = useRuntime();
  const status = useAppSelector(selectStorageStatus);
  const [isRetrying, startRetry] = useTransition();

  switch (status) {
    case 'ready':
      return children;
    case 'loading':
      return <View style={styles.screen} />;
    case 'newerFormat':
      return (
        <FailureScreen
          icon="update"
          title={t('failure.newerVersion.title')}
          message={t('failure.newerVersion.message')}
        />
      );
    case 'unreadable':
      return (
        <FailureScreen
          icon="database-alert-outline"
          title={t('failure.unreadable.title')}
          message={t('failure.unreadable.message')}
        >
          <Button
            label={t('common.tryAgain')}
            isBusy={isRetrying}
            onPress={() => startRetry(runtime.start)}
          />
        </FailureScreen>
      );
  }
}
