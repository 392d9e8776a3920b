import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { CostField } from '../../../components/CostField';
import { NoteField } from '../../../components/NoteField';
import { Sheet } from '../../../components/Sheet';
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
  const isOpen = sheet.isOpen && !isDeleted;
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const openDiscardDialog = (): void => setIsDiscardOpen(true);
  usePreventRemove(form.isEdited && isOpen, openDiscardDialog);

  return (
    <Sheet
      isOpen={isOpen}
      title={t('editLog.title')}
      onClose={form.isEdited ? openDiscardDialog : sheet.onClose}
      onClosed={sheet.onClosed}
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
      <ConfirmDialog
        isDanger
        isOpen={isDiscardOpen}
        title={t('itemForm.discard.title')}
        message={t('itemForm.discard.message')}
        confirmLabel={t('itemForm.discard.confirm')}
        cancelLabel={t('itemForm.discard.cancel')}
        onConfirm={sheet.onClose}
        onCancel={() => setIsDiscardOpen(false)}
      />
    </Sheet>
  );
}
