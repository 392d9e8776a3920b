import {
  configureFakes,
  openTab,
  pickBackup,
  pickTime,
  pressButton,
  pressControl,
  receiveUnwarnedWatchUse,
  typeText,
} from './steps';
import type { View } from './View';

const DEMO = { sample: 'demo', tier: 'pro' } as const;

const READY_ROW = /^Cinema night,/;
const COOLING_ROW = /^Takeout,/;
const HISTORY_ROW = /, (Kept|Broken), /;
const ROW_MENU = 'More options for Takeout';

const OPEN_BREAK_DETAILS = [
  pressButton(COOLING_ROW),
  pressButton('Use anyway'),
];
const OPEN_EMOJI_PICKER = [
  pressButton('Add Item'),
  pressButton(/^Change emoji/),
];
const OPEN_CURRENCY_PICKER = [openTab('Settings'), pressButton(/^Currency/)];
const OPEN_BACKUP = [openTab('Settings'), pressButton(/^Backup/)];
const OPEN_DELETE_ALL = [openTab('Settings'), pressButton('Delete all data')];

/** Sheets and dialogs. */
export const SHEETS: View[] = [
  {
    name: 'Row menu',
    launch: DEMO,
    steps: [pressButton(ROW_MENU)],
    expectedText: 'Details',
    openerName: ROW_MENU,
  },
  {
    name: 'Use Confirm',
    launch: DEMO,
    steps: [pressButton(READY_ROW)],
    expectedText: 'Use now',
    openerName: READY_ROW,
  },
  {
    name: 'Use Confirm with a future time',
    launch: DEMO,
    steps: [
      pressButton(READY_ROW),
      pressControl('radio', 'Earlier'),
      pickTime('2027-01-22T12:00'),
    ],
    expectedText: 'That time is in the future',
    openerName: READY_ROW,
  },
  {
    name: 'Use Confirm with a failed write',
    launch: DEMO,
    steps: [
      pressButton(READY_ROW),
      configureFakes(({ storage }) => storage.failWritesFrom(1)),
      pressButton('Use now'),
    ],
    expectedText: 'That could not be saved',
    openerName: READY_ROW,
  },
  {
    name: 'Break Warning',
    launch: DEMO,
    steps: [pressButton(COOLING_ROW)],
    expectedText: 'Your compliance rate will drop',
    openerName: COOLING_ROW,
  },
  {
    name: 'Break Warning with a use dated in the future',
    launch: DEMO,
    steps: [
      configureFakes(({ clock }) =>
        clock.setTime(Date.parse('2027-01-15T12:00Z')),
      ),
      pressButton(COOLING_ROW),
    ],
    expectedText: 'Remove that use',
    openerName: COOLING_ROW,
  },
  {
    name: 'Break Warning for a held watch use',
    launch: DEMO,
    steps: [
      receiveUnwarnedWatchUse,
      pressButton('Close'),
      pressButton('Review'),
    ],
    expectedText: 'Tapped on your watch',
    openerName: 'Review',
  },
  {
    name: 'Break details with an error',
    launch: DEMO,
    steps: [...OPEN_BREAK_DETAILS, typeText('Actual cost', '-1')],
    expectedText: 'A cost cannot be negative',
  },
  {
    name: 'Discard dialog over a sheet',
    launch: DEMO,
    steps: [
      ...OPEN_BREAK_DETAILS,
      typeText('Note', 'guests'),
      pressButton('Close'),
    ],
    expectedText: 'Discard changes?',
    openerName: 'Close',
  },
  {
    name: 'Discard dialog over the item form',
    steps: [
      pressButton('Add Item'),
      typeText('Name', 'Sneakers'),
      pressButton('Close'),
    ],
    expectedText: 'Discard changes?',
    openerName: 'Close',
  },
  {
    name: 'Delete item dialog',
    launch: DEMO,
    steps: [pressButton(ROW_MENU), pressButton('Edit'), pressButton('Delete')],
    expectedText: 'Delete Takeout?',
    openerName: 'Delete',
  },
  {
    name: 'Emoji picker',
    steps: OPEN_EMOJI_PICKER,
    expectedText: '🍕',
    openerName: /^Change emoji/,
  },
  {
    name: 'Emoji picker, empty',
    steps: [...OPEN_EMOJI_PICKER, typeText('Search emoji', 'qqqq')],
    expectedText: 'Try a simpler word',
    openerName: /^Change emoji/,
  },
  {
    name: 'Edit entry',
    launch: DEMO,
    steps: [openTab('Stats'), pressButton(HISTORY_ROW)],
    expectedText: 'Edit entry',
    openerName: HISTORY_ROW,
  },
  {
    name: 'Currency picker',
    steps: OPEN_CURRENCY_PICKER,
    expectedText: 'Euro',
    openerName: /^Currency/,
  },
  {
    name: 'Currency picker, empty',
    steps: [...OPEN_CURRENCY_PICKER, typeText('Search currencies', 'qqqq')],
    expectedText: 'No currency matches',
    openerName: /^Currency/,
  },
  {
    name: 'Relabel dialog',
    launch: DEMO,
    steps: [...OPEN_CURRENCY_PICKER, pressControl('radio', /^EUR/)],
    expectedText: 'Relabel your items too?',
    openerName: /^Currency/,
  },
  {
    name: 'Sync account dialog',
    launch: DEMO,
    steps: [
      openTab('Settings'),
      pressControl('switch', /^Cloud sync/),
      configureFakes(({ syncStore, lifecycle }) => {
        syncStore.setAccountId('account-2');
        lifecycle.reenterForeground();
      }),
      pressButton('Review'),
    ],
    expectedText: 'Sync with this account?',
    openerName: 'Review',
  },
  {
    name: 'Backup',
    launch: DEMO,
    steps: OPEN_BACKUP,
    expectedText: 'Save a backup',
    openerName: /^Backup/,
  },
  {
    name: 'Restore preview',
    steps: [...OPEN_BACKUP, pickBackup('test/fixtures/formats/backup-v1.json')],
    expectedText: 'In this backup',
    openerName: /^Backup/,
  },
  {
    name: 'Restore error',
    steps: [...OPEN_BACKUP, pickBackup('app.json')],
    expectedText: 'not a Bide backup',
    openerName: /^Backup/,
  },
  {
    name: 'Delete all data, first dialog',
    steps: OPEN_DELETE_ALL,
    expectedText: 'Delete all data?',
    openerName: 'Delete all data',
  },
  {
    name: 'Delete all data, second dialog',
    steps: [...OPEN_DELETE_ALL, pressButton('Continue')],
    expectedText: 'Delete for good?',
    openerName: 'Delete all data',
  },
  {
    name: 'How figures are worked out',
    steps: [openTab('Settings'), pressButton(/^How figures/)],
    expectedText: 'Got it',
    openerName: /^How figures/,
  },
];
