import { useState } from 'react';
import type { HistoryEntry } from '../../engine/history';
import { parseNote } from '../../engine/input/parseText';
import { useCommand } from '../../hooks/useCommand';
import { useCostInput, type CostInput } from '../../hooks/useCostInput';
import { correctLog } from '../../store/commands/logCommands';

interface LogCorrection {
  readonly noteText: string;
  readonly costInput: CostInput;
  readonly isValid: boolean;
  readonly isEdited: boolean;
  setNoteText(text: string): void;
  saveCorrection(): void;
}

/** A field follows the stored log until it is edited, so a save keeps what sync changed meanwhile. */
export function useLogCorrection(
  { item, log }: HistoryEntry,
  onSaved: () => void,
): LogCorrection {
  const runCommand = useCommand();
  const [editedNoteText, setNoteText] = useState<string | null>(null);
  const costInput = useCostInput(item.currency, log.actualCost);
  const noteText = editedNoteText ?? log.note ?? '';
  const note = parseNote(noteText);
  const cost = costInput.result;
  const isValid = note.isValid && cost.isValid;

  function saveCorrection(): void {
    if (!isValid) {
      return;
    }
    const details = { note: note.value, actualCost: cost.value };
    if (runCommand(correctLog(item.id, log.id, details)).ok) {
      onSaved();
    }
  }

  return {
    noteText,
    costInput,
    isValid,
    isEdited:
      !isValid || note.value !== log.note || cost.value !== log.actualCost,
    setNoteText,
    saveCorrection,
  };
}
