import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { BackupRow } from './data/BackupRow';
import { ExportRow } from './data/ExportRow';
import { SyncRow } from './data/SyncRow';
import { DeleteAllRow } from './DeleteAllRow';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('settings.data.title')} />
      <ListCard>
        <SyncRow />
        <ExportRow />
        <BackupRow />
        <DeleteAllRow />
      </ListCard>
    </>
  );
}
