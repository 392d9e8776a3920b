import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { BackupSheet } from './BackupSheet';

export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A new key resets the sheet to its first step and detaches any check still running.
  const [sheetKey, setSheetKey] = useState(0);
  return (
    <>
      <ListRow
        icon="archive-outline"
        title={t('transfer.backup.title')}
        subtitle={t('transfer.backup.subtitle')}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <BackupSheet
        key={sheetKey}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onClosed={() => setSheetKey(sheetKey + 1)}
      />
    </>
  );
}
