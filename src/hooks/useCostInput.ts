import { useMemo, useState } from 'react';
import type { CostFormat } from '../engine/input/costFormat';
import { parseCost, type CostResult } from '../engine/input/parseCost';
import { createSuccess } from '../engine/input/parseResult';
import type { Hundredths } from '../engine/records';
import { useFormatter } from './useFormatter';

export interface CostInput {
  readonly text: string;
  readonly currency: string;
  readonly format: CostFormat;
  readonly result: CostResult;
  readonly isPrefilled: boolean;
  setText(text: string): void;
}

/** The state of a `CostField`. Its text follows `defaultAmount` until the user edits it. */
export function useCostInput(
  currency: string,
  defaultAmount: Hundredths | null,
): CostInput {
  const { formatEditableAmount, getCostFormat } = useFormatter();
  const [editedText, setText] = useState<string | null>(null);
  const format = useMemo(
    () => getCostFormat({ amount: defaultAmount ?? 0, currency }),
    [getCostFormat, defaultAmount, currency],
  );
  const defaultText =
    defaultAmount === null
      ? ''
      : formatEditableAmount({ amount: defaultAmount, currency });
  const text = editedText ?? defaultText;
  return {
    text,
    currency,
    format,
    result:
      editedText === null && defaultAmount !== null
        ? createSuccess(defaultAmount)
        : parseCost(text, format),
    isPrefilled: defaultAmount !== null,
    setText,
  };
}
