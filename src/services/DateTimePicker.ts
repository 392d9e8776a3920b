import type { ComponentType } from 'react';
import type { Timestamp } from '../engine/records';

export interface DateTimePickerProps {
  readonly value: Timestamp;
  readonly maximum: Timestamp;
  readonly accessibilityLabel: string;
  onChange(value: Timestamp): void;
}

/** An inline field that edits a date and time with the system's picker. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
