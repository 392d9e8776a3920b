import type { Timestamp } from '../../src/engine/records';
import type { Formatter } from '../../src/utils/createFormatter';
import type { ItemCountdown } from './core/itemCountdown';
import type { WatchScreen } from './core/watchState';
import type { StatusIconName } from './StatusIcon';

export type ButtonAction = 'useNow' | 'useAnyway' | 'wait' | 'undo' | 'dismiss';

interface PageButton {
  readonly label: string;
  readonly action: ButtonAction;
  readonly isPrimary?: boolean;
}

/** The content of every screen but the list. */
export interface WatchPage {
  readonly graphic?:
    StatusIconName | { emoji: string; gaugeFraction: number | null };
  readonly title: string;
  readonly body?: string;
  readonly warning?: string;
  readonly buttons?: readonly PageButton[];
}

const USE_NOW: PageButton = {
  label: 'Use now',
  action: 'useNow',
  isPrimary: true,
};
const CANCEL: PageButton = { label: 'Cancel', action: 'dismiss' };
const UNDO: PageButton = { label: 'Undo', action: 'undo' };
const DONE: PageButton = { label: 'Done', action: 'dismiss' };

const FIXED_PAGES = {
  notConnected: {
    graphic: 'phone',
    title: 'Not connected yet',
    body: 'Open Bide on your phone to see your cooldowns here',
  },
  empty: {
    graphic: 'plus',
    title: 'No cooldowns yet',
    body: 'Add an item in Bide on your phone',
  },
  locked: {
    graphic: 'lock',
    title: 'Logging needs Pro',
    body: 'Get Pro in Bide on your phone to log from your watch',
    buttons: [DONE],
  },
  savedOnWatch: {
    graphic: 'phone',
    title: 'Saved on watch',
    body: 'It will reach your phone when it is near',
    buttons: [UNDO, DONE],
  },
  refused: {
    graphic: 'alert',
    title: 'Update Bide on your phone',
    body: 'This use is saved on your watch until then',
    buttons: [DONE],
  },
} as const satisfies Record<string, WatchPage>;

function getWarningPage({
  item,
  gaugeFraction,
  shortText,
}: ItemCountdown): WatchPage {
  return {
    graphic: { emoji: item.emoji, gaugeFraction },
    title: `${shortText} left`,
    warning: 'Your compliance rate will drop',
    buttons: [
      { label: 'Wait', action: 'wait', isPrimary: true },
      { label: 'Use anyway', action: 'useAnyway' },
    ],
  };
}

function formatReadyTime(
  readyAt: Timestamp,
  now: Timestamp,
  { formatDate, formatTime }: Formatter,
): string {
  const date = formatDate(readyAt, now);
  return date === formatDate(now, now)
    ? `at ${formatTime(readyAt)}`
    : `on ${date}`;
}

export function getWatchPage(
  screen: Exclude<WatchScreen, { name: 'itemList' }>,
  now: Timestamp,
  formatter: Formatter,
): WatchPage {
  switch (screen.name) {
    case 'confirm':
      return {
        graphic: { emoji: screen.item.emoji, gaugeFraction: null },
        title: screen.item.name,
        body: 'Ready. Using it starts a new cooldown',
        buttons: [USE_NOW, CANCEL],
      };
    case 'warning':
      return getWarningPage(screen.countdown);
    case 'heldWarning':
      return {
        ...getWarningPage(screen.countdown),
        graphic: undefined,
        title: `${screen.countdown.item.name} was still cooling`,
        body: `${screen.countdown.shortText} left when you tapped (${formatter.formatDateTime(screen.tappedAt, now)})`,
      };
    case 'sending':
      return {
        graphic: { emoji: screen.item.emoji, gaugeFraction: 1 },
        title: 'Logging…',
      };
    case 'logged':
      return {
        graphic: 'check',
        title: 'Logged',
        body: `${screen.item.name} is ready again ${formatReadyTime(screen.readyAt, now, formatter)}`,
        buttons: [UNDO, DONE],
      };
    case 'discarded':
      return {
        graphic: 'alert',
        title: 'Not logged',
        body: `${screen.item.name} or this use was deleted on your phone`,
        buttons: [DONE],
      };
    default:
      return FIXED_PAGES[screen.name];
  }
}
