import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { CostError } from '../engine/input/parseCost';
import { getVisibleError } from '../engine/input/parseResult';
import { MAX_COST } from '../engine/limits';
import type { Hundredths } from '../engine/records';
import type { CostInput } from '../hooks/useCostInput';
import { useFormatter } from '../hooks/useFormatter';
import { TextField } from './TextField';

const EXAMPLE_AMOUNT: Hundredths = 125_000;

interface CostFieldProps {
  readonly label: string;
  /** From `useCostInput`. */
  readonly input: CostInput;
  /** True for a field that starts empty, until its form is submitted. */
  readonly isEmptyErrorHidden?: boolean;
  readonly ref?: Ref<TextInput>;
  /** Builds the hint around the formatted amount, in place of "Counts as $25.00". */
  formatHint?(amount: string): string;
  onSubmitEditing?(): void;
}

/** Shows under the field either the parsed amount or the cause of the error. */
export function CostField({
  input: { text, currency, format, result, isPrefilled, setText },
  isEmptyErrorHidden = false,
  formatHint,
  ...fieldProps
}: CostFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const visibleError = getVisibleError(result, isEmptyErrorHidden);

  function getHint(value: Hundredths): string {
    const amount = formatter.formatMoney({ amount: value, currency });
    return formatHint?.(amount) ?? t('input.cost.hint', { amount });
  }

  function getErrorMessage(error: CostError): string {
    if (error === 'tooManyDecimals' && format.fractionDigits === 0) {
      return t('input.cost.errors.noDecimals', { currency });
    }
    return t(`input.cost.errors.${error}`, {
      example: formatter.formatEditableAmount({
        amount: EXAMPLE_AMOUNT,
        currency,
      }),
      maxCost: formatter.formatShortMoney({ amount: MAX_COST, currency }),
    });
  }

  return (
    <TextField
      {...fieldProps}
      value={text}
      prefix={formatter.getCurrencySymbol(currency)}
      hint={result.isValid ? getHint(result.value) : undefined}
      error={visibleError && getErrorMessage(visibleError)}
      inputMode={format.fractionDigits === 0 ? 'numeric' : 'decimal'}
      enterKeyHint="done"
      autoComplete="off"
      selectTextOnFocus={isPrefilled}
      onChangeText={setText}
    />
  );
}
