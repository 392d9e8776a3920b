import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoticeProvider } from '../../components/notice/NoticeProvider';
import { SheetQueue } from '../../components/sheet/SheetQueue';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectStorageStatus } from '../../store/selectors/dataSelectors';
import { CorruptStorageScreen } from './CorruptStorageScreen';
import { FailureScreen } from './FailureScreen';
import { useStyles } from './FailureScreen.styles';
import { RetryButton } from './RetryButton';

/** Renders `children` only once storage has opened. */
export function StorageGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useAppSelector(selectStorageStatus);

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
    case 'corrupt':
      return (
        <NoticeProvider>
          <SheetQueue>
            <CorruptStorageScreen />
          </SheetQueue>
        </NoticeProvider>
      );
    case 'unreadable':
      return (
        <FailureScreen
          icon="database-alert-outline"
          title={t('failure.unreadable.title')}
          message={t('failure.unreadable.message')}
        >
          <RetryButton />
        </FailureScreen>
      );
  }
}
