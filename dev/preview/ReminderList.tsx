import { useEffect, type ReactElement } from 'react';
import type { Reminder } from '../../src/engine/reminder';
import type { BrowserServices } from '../browser/Device';
import { formatDateTime } from './formatTime';
import { openHome } from './openHome';
import { useClockTime } from './useClockTime';
import { useFakeState } from './useFakeState';

interface ReminderListProps {
  readonly services: BrowserServices;
}

const MAX_DELIVERED_ROWS = 20;

export function ReminderList({ services }: ReminderListProps): ReactElement {
  const { clock, reminders } = services;
  const { pending, delivered } = useFakeState(reminders);
  const now = useClockTime(clock);
  useEffect(() => reminders.deliverDueReminders(), [reminders, now]);

  function renderContent({
    title,
    body,
    fireAt,
    isSilent,
  }: Reminder): ReactElement {
    return (
      <>
        <strong>{title}</strong>
        <span>{body}</span>
        <small>
          {formatDateTime(fireAt, clock)}
          {isSilent && ' · no sound'}
        </small>
      </>
    );
  }

  return (
    <>
      <section aria-label="Delivered reminders">
        <h2>
          Delivered reminders <span>{delivered.length}</span>
        </h2>
        <div className="reminder-list">
          {delivered.length === 0 && <p>None yet. Move time on to get one.</p>}
          {delivered
            .slice(-MAX_DELIVERED_ROWS)
            .reverse()
            .map((reminder, index) => (
              <button
                key={delivered.length - index}
                className="reminder"
                onClick={() => openHome(services)}
              >
                {renderContent(reminder)}
              </button>
            ))}
        </div>
      </section>
      <section aria-label="Pending reminders">
        <h2>
          Pending reminders <span>{pending.length}</span>
        </h2>
        <div className="reminder-list" tabIndex={0}>
          {pending.length === 0 && (
            <p>None. Use an item to start a cooldown.</p>
          )}
          {pending.map(reminder => (
            <div key={reminder.notificationId} className="reminder">
              {renderContent(reminder)}
            </div>
          ))}
        </div>
      </section>
    </>
  );
}
