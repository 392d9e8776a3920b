import type { Timestamp } from './records';

export type ReminderKind = 'half' | 'end';

export interface ReminderContent {
  readonly title: string;
  readonly body: string;
  readonly isSilent: boolean;
}

export interface Reminder extends ReminderContent {
  readonly itemId: string;
  readonly kind: ReminderKind;
  readonly fireAt: Timestamp;
}

export function getReminderKey(itemId: string, kind: ReminderKind): string {
  return `${itemId}:${kind}`;
}
