import { useState } from 'react';
import { parseNote } from '../../engine/input/parseText';
import {
  validateUseTime,
  type UseTimeError,
} from '../../engine/input/validateUseTime';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useCommand } from '../../hooks/useCommand';
import { useCostInput, type CostInput } from '../../hooks/useCostInput';
import type { Forecast } from '../../hooks/useForecast';
import { useLoggedFeedback } from '../../hooks/useLoggedFeedback';
import { useServices } from '../../hooks/useServices';
import { refreshEnvironment } from '../../store/commands/environmentCommands';
import { logUse } from '../../store/commands/logCommands';

/** `details` is the second step of the warning, after "Use anyway". */
export type LogStep = 'confirm' | 'warning' | 'details';

interface LogForm {
  readonly step: LogStep;
  /** Stays true if the step returns to `confirm`, so that typed text is kept. */
  readonly hasDetailFields: boolean;
  readonly noteText: string;
  readonly costInput: CostInput;
  readonly isEdited: boolean;
  readonly timeError: UseTimeError | null;
  readonly isValid: boolean;
  setNoteText(text: string): void;
  acceptWarning(): void;
  submitUse(): void;
}

export function useLogForm(forecast: Forecast, onLogged: () => void): LogForm {
  const { assessment, earlierTime, now } = forecast;
  const { item } = forecast.itemState;
  const services = useServices();
  const dispatch = useAppDispatch();
  const runCommand = useCommand();
  const showLoggedFeedback = useLoggedFeedback();
  // One id per sheet makes a double tap idempotent.
  const [logId] = useState(() => services.createId());
  const [isWarningAccepted, setIsWarningAccepted] = useState(false);
  const [noteText, setNoteText] = useState('');
  const costInput = useCostInput(item.currency, assessment.costPerUse);

  const note = parseNote(noteText);
  const cost = costInput.result;
  const isCostEdited = !cost.isValid || cost.value !== assessment.costPerUse;
  const timeError = validateUseTime(earlierTime ?? now, now);
  const brokenStep = isWarningAccepted ? 'details' : 'warning';

  function submitUse(): void {
    if (!note.isValid || !cost.isValid) {
      return;
    }
    const result = runCommand(
      logUse({
        id: logId,
        itemId: item.id,
        usedAt: earlierTime ?? undefined,
        warned: isWarningAccepted,
        note: note.value,
        actualCost: cost.value,
      }),
    );
    if (result.ok && result.value === 'logged') {
      showLoggedFeedback(item, logId);
      onLogged();
    } else if (result.ok && result.value === 'warningRequired') {
      // The clock moved back since the last render. A new `now` turns the sheet into the warning.
      dispatch(refreshEnvironment());
    }
  }

  return {
    step: assessment.kind === 'kept' ? 'confirm' : brokenStep,
    hasDetailFields: isWarningAccepted,
    noteText,
    costInput,
    isEdited: noteText.trim() !== '' || isCostEdited,
    timeError,
    isValid: note.isValid && cost.isValid && timeError === null,
    setNoteText,
    acceptWarning: () => setIsWarningAccepted(true),
    submitUse,
  };
}
