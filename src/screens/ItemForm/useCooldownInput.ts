import { useState } from 'react';
import {
  getCooldownLength,
  PRESET_COOLDOWN_SECONDS,
  type CooldownUnit,
} from '../../engine/input/cooldownLength';
import type { NumberFormat } from '../../engine/input/costFormat';
import {
  parseCooldown,
  type CooldownResult,
} from '../../engine/input/parseCooldown';
import { createSuccess } from '../../engine/input/parseResult';

/** The seconds of a preset, or the custom length. */
export type CooldownChoice = number | 'custom';

interface CustomLength {
  readonly countText: string;
  readonly unit: CooldownUnit;
}

export interface CooldownInput {
  readonly choice: CooldownChoice;
  readonly customLength: CustomLength;
  readonly result: CooldownResult;
  setChoice(choice: CooldownChoice): void;
  updateCustomLength(changes: Partial<CustomLength>): void;
}

/** The state of a `CooldownField`. It follows `defaultSeconds` until the user edits it. */
export function useCooldownInput(
  defaultSeconds: number,
  format: NumberFormat,
): CooldownInput {
  const [editedChoice, setChoice] = useState<CooldownChoice | null>(null);
  const [editedLength, setEditedLength] = useState<CustomLength | null>(null);

  const isDefaultPreset = PRESET_COOLDOWN_SECONDS.includes(defaultSeconds);
  const choice = editedChoice ?? (isDefaultPreset ? defaultSeconds : 'custom');
  const { count, unit } = getCooldownLength(defaultSeconds);
  const customLength = editedLength ?? { countText: String(count), unit };
  const customResult = editedLength
    ? parseCooldown(editedLength.countText, editedLength.unit, format)
    : createSuccess(defaultSeconds);

  return {
    choice,
    customLength,
    result: choice === 'custom' ? customResult : createSuccess(choice),
    setChoice,
    updateCustomLength(changes: Partial<CustomLength>): void {
      setChoice('custom');
      setEditedLength({ ...customLength, ...changes });
    },
  };
}
