import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BreakWarning } from '../../../components/breakWarning/BreakWarning';
import { ComplianceNotice } from '../../../components/breakWarning/ComplianceNotice';
import { WarningButtons } from '../../../components/breakWarning/WarningButtons';
import { Button } from '../../../components/Button';
import { CostField } from '../../../components/CostField';
import { FormSheet } from '../../../components/FormSheet';
import { NoteField } from '../../../components/NoteField';
import type { Timestamp } from '../../../engine/records';
import type { Forecast } from '../../../hooks/useForecast';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSheetRoute } from '../../../hooks/useSheetRoute';
import { useLogForm, type LogStep } from '../useLogForm';
import { DetailRow } from './DetailRow';
import { FutureLogNotice } from './FutureLogNotice';
import { ReadyAgainRow } from './ReadyAgainRow';
import { ReadySummary } from './ReadySummary';
import { TimeLeftRow } from './TimeLeftRow';
import { WhenField } from './WhenField';

interface UseSheetProps {
  readonly forecast: Forecast;
  onChangeTime(earlierTime: Timestamp | null): void;
}

/** Use Confirm and Break Warning as one sheet, which follows the item and the chosen time. */
export function UseSheet({
  forecast,
  onChangeTime,
}: UseSheetProps): ReactElement {
  const { assessment, earlierTime, itemState, now } = forecast;
  const { name, currency } = itemState.item;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const sheet = useSheetRoute();
  const form = useLogForm(forecast, sheet.onClose);

  const { step } = form;
  const isNow = earlierTime === null;
  const [futureLog] = itemState.futureLogs;
  const titles: Record<LogStep, string> = {
    confirm: name,
    warning: t(
      isNow ? 'useItem.warning.title' : 'useItem.warning.earlierTitle',
      { name },
    ),
    details: t('useItem.details.title', { name }),
  };
  const keptUseLabel = t(
    isNow ? 'useItem.confirm.useNow' : 'useItem.confirm.logUse',
  );

  const footer =
    step === 'warning' ? (
      <WarningButtons onWait={sheet.onClose} onUseAnyway={form.acceptWarning} />
    ) : (
      <>
        <Button
          label={
            step === 'confirm' ? keptUseLabel : t('useItem.details.confirm')
          }
          isDisabled={!form.isValid}
          onPress={form.submitUse}
        />
        <Button
          label={t(
            step === 'confirm'
              ? 'useItem.confirm.notNow'
              : 'useItem.warning.wait',
          )}
          variant="neutral"
          onPress={sheet.onClose}
        />
      </>
    );

  // WhenField keeps its position in every step, so that its picker stays open when the step changes.
  return (
    <FormSheet
      {...sheet}
      title={titles[step]}
      isTitleHidden={step !== 'details'}
      footer={footer}
      hasUnsavedChanges={form.isEdited}
    >
      {step === 'confirm' && <ReadySummary itemState={itemState} />}
      {step === 'warning' && (
        <BreakWarning title={titles.warning} forecast={forecast} />
      )}
      {step === 'details' && <ComplianceNotice forecast={forecast} />}
      {futureLog && (
        <FutureLogNotice item={itemState.item} log={futureLog} now={now} />
      )}
      {form.hasDetailFields && (
        <>
          <NoteField value={form.noteText} onChangeText={form.setNoteText} />
          <CostField
            label={t('useItem.details.actualCost')}
            input={form.costInput}
          />
        </>
      )}
      {(step !== 'warning' || !isNow) && (
        <View>
          {step === 'confirm' && !form.hasDetailFields && (
            <DetailRow
              icon="cash"
              label={t('useItem.confirm.cost')}
              value={formatMoney({ amount: assessment.costPerUse, currency })}
            />
          )}
          <WhenField
            earlierTime={earlierTime}
            now={now}
            error={form.timeError}
            onChange={onChangeTime}
          />
          {step === 'confirm' && (
            <ReadyAgainRow readyAt={forecast.readyAt} now={now} />
          )}
          {step === 'details' && <TimeLeftRow forecast={forecast} />}
        </View>
      )}
    </FormSheet>
  );
}
