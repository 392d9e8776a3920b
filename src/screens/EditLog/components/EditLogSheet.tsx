import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CostField } from '../../../components/CostField';
import { FormSheet } from '../../../components/FormSheet';
import { NoteField } from '../../../components/NoteField';
import type { HistoryEntry } from '../../../engine/history';
import { useDeleteEntry } from '../../../hooks/useDeleteEntry';
import { useSheetRoute } from '../../../hooks/useSheetRoute';
import { useLogCorrection } from '../useLogCorrection';
import { EntrySummary } from './EntrySummary';

interface EditLogSheetProps {
  readonly entry: HistoryEntry;
  /** Closes the sheet. */
  readonly isDeleted: boolean;
}

export function EditLogSheet({
  entry,
  isDeleted,
}: EditLogSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheetRoute();
  const form = useLogCorrection(entry, sheet.onClose);
  const deleteEntry = useDeleteEntry();

  return (
    <FormSheet
      {...sheet}
      isOpen={sheet.isOpen && !isDeleted}
      title={t('editLog.title')}
      hasUnsavedChanges={form.isEdited}
      footer={
        <>
          <Button
            label={t('common.save')}
            isDisabled={!form.isValid}
            onPress={form.saveCorrection}
          />
          <Button
            label={t('common.delete')}
            variant="dangerText"
            icon="trash-can-outline"
            onPress={() => deleteEntry(entry)}
          />
        </>
      }
    >
      <EntrySummary entry={entry} />
      {entry.isFuture && (
        <Banner icon="clock-alert-outline" message={t('editLog.future')} />
      )}
      <NoteField value={form.noteText} onChangeText={form.setNoteText} />
      <CostField
        label={t('useItem.details.actualCost')}
        input={form.costInput}
        onSubmitEditing={form.saveCorrection}
      />
    </FormSheet>
  );
}
