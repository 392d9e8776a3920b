// An oracle for the engine that shares no code with it. It keeps an unordered list of
// events and steps a mutable timer through them on every query.

interface TermsEvent {
  type: 'terms';
  date: number;
  sequence: number;
  lengthMs: number;
  cost: number;
}

interface UseEvent {
  type: 'use';
  date: number;
  sequence: number;
  id: string;
  isBroken: boolean;
  isDeleted: boolean;
}

type ModelEvent = TermsEvent | UseEvent;

function isVoided(event: ModelEvent, events: ModelEvent[]) {
  return (
    event.type === 'terms' &&
    events.some(
      other =>
        other.type === 'terms' &&
        other.sequence > event.sequence &&
        other.date < event.date,
    )
  );
}

function simulateEvents(events: ModelEvent[], now: number) {
  const result = {
    lengthMs: 0,
    cost: 0,
    endsAt: null as number | null,
    uses: [] as { id: string; usedAt: number; kind: string }[],
    credits: [] as { id: string; earnedAt: number; amount: number }[],
  };
  let runningUse = null as UseEvent | null;

  function expireTimer(time: number) {
    if (runningUse !== null && result.endsAt! <= time) {
      if (result.endsAt! <= now) {
        result.credits.push({
          id: runningUse.id,
          earnedAt: result.endsAt!,
          amount: result.cost,
        });
      }
      runningUse = null;
    }
  }

  const sortedEvents = events
    .filter(event => !isVoided(event, events))
    .sort(
      (left, right) => left.date - right.date || left.sequence - right.sequence,
    );
  for (const event of sortedEvents) {
    expireTimer(event.date);
    if (event.type === 'terms') {
      result.lengthMs = event.lengthMs;
      result.cost = event.cost;
    } else {
      const kind = event.isBroken && runningUse !== null ? 'broken' : 'kept';
      result.uses.push({ id: event.id, usedAt: event.date, kind });
      runningUse = event;
    }
    if (runningUse !== null) {
      result.endsAt = runningUse.date + result.lengthMs;
    }
  }
  expireTimer(now);
  return result;
}

/** `liveEvents` must be in the order in which they were written. */
export function simulateLiveEvents(liveEvents: ModelEvent[], now: number) {
  const lastWritten = liveEvents[liveEvents.length - 1]!;
  return simulateEvents(
    liveEvents.filter(
      event => event.date <= now || event.date <= lastWritten.date,
    ),
    now,
  );
}

export class NaiveItemModel {
  private readonly events: ModelEvent[] = [];

  constructor(lengthMs: number, cost: number) {
    this.events.push({ type: 'terms', date: 0, sequence: 0, lengthMs, cost });
  }

  getState(now: number) {
    return simulateLiveEvents(this.getLiveEvents(), now);
  }

  isCoolingAt(date: number) {
    const { endsAt } = simulateEvents(
      this.getLiveEvents().filter(event => event.date <= date),
      date,
    );
    return endsAt !== null && endsAt > date;
  }

  addUse(id: string, date: number) {
    const isBroken = this.isCoolingAt(date);
    this.events.push({
      type: 'use',
      date,
      sequence: this.events.length,
      id,
      isBroken,
      isDeleted: false,
    });
  }

  editTerms(lengthMs: number, cost: number, now: number) {
    const current = this.getState(now);
    if (lengthMs !== current.lengthMs || cost !== current.cost) {
      this.events.push({
        type: 'terms',
        date: now,
        sequence: this.events.length,
        lengthMs,
        cost,
      });
    }
  }

  /** The events are mutable: set `isDeleted` to delete or restore one. */
  getUseEvents() {
    return this.events.filter(event => event.type === 'use');
  }

  private getLiveEvents() {
    return this.events.filter(
      event => event.type === 'terms' || !event.isDeleted,
    );
  }
}
