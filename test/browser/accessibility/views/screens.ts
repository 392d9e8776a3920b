import {
  causeRenderError,
  configureFakes,
  openTab,
  pressButton,
  pressControl,
  receiveUnwarnedWatchUse,
  relaunchWithCorruptLogs,
  relaunchWithNewerFormat,
  typeText,
} from './steps';
import type { View } from './View';

const FREE = { sample: 'demo', tier: 'free' } as const;
const PRO = { sample: 'demo', tier: 'pro' } as const;

const ADD_TEMPLATE = [openTab('Templates'), pressButton('Add Taxi ride')];
const OPEN_DETAILS = [pressButton(/^More options/), pressButton('Details')];
const OPEN_PAYWALL = [
  openTab('Settings'),
  pressButton(/See plans|Change plan/),
];
const OPEN_LOCKED_MONTH = Array(4).fill(pressButton('Previous month'));

export const SCREENS: View[] = [
  { name: 'Home, empty', expectedText: 'No cooldowns yet' },
  {
    name: 'Home with an Undo notice',
    launch: FREE,
    steps: [pressButton(/^Cinema night,/), pressButton('Use now')],
    expectedText: 'Logged Cinema night',
  },
  {
    name: 'Home with the longest name and the largest cost',
    steps: [
      pressButton('Add Item'),
      typeText('Name', 'Weekend away with the whole family again'),
      typeText('Cost per use', '1000000'),
      pressButton('Save'),
    ],
    expectedText: 'every week',
  },
  {
    name: 'Home with a held watch use',
    launch: PRO,
    steps: [receiveUnwarnedWatchUse, pressButton('Close')],
    expectedText: 'waiting for your answer',
  },
  {
    name: 'Home with corrupt records',
    launch: FREE,
    steps: [relaunchWithCorruptLogs],
    expectedText: 'Some records could not be read',
  },
  {
    name: 'Add Item with errors',
    steps: [
      pressButton('Add Item'),
      pressControl('radio', 'Custom'),
      typeText('Length', '0'),
      pressButton('Save'),
    ],
    expectedText: 'Enter a name',
  },
  {
    name: 'Edit Item with a running cooldown',
    launch: FREE,
    steps: [
      pressButton('More options for Takeout'),
      pressButton('Edit'),
      pressControl('radio', '1 month'),
    ],
    expectedText: 'The running cooldown will last',
  },
  {
    name: 'Templates',
    steps: ADD_TEMPLATE,
    expectedText: '1 of 5 free items',
    isTall: true,
  },
  {
    name: 'Stats, empty',
    steps: [openTab('Stats')],
    expectedText: 'Log a use to see stats',
  },
  {
    name: 'Stats',
    launch: PRO,
    steps: [openTab('Stats')],
    expectedText: /^Kept$/,
    isTall: true,
  },
  {
    name: 'Stats, locked',
    launch: FREE,
    steps: [openTab('Stats'), ...OPEN_LOCKED_MONTH],
    expectedText: 'Go through every use',
  },
  {
    name: 'Savings, empty',
    steps: [...ADD_TEMPLATE, openTab('Home'), pressButton(/^Saved in/)],
    expectedText: 'No cooldown has run to its end',
  },
  {
    name: 'Savings',
    launch: FREE,
    steps: [pressButton(/^Saved in/)],
    expectedText: /^Ended /,
    isTall: true,
  },
  {
    name: 'Savings, locked',
    launch: FREE,
    steps: [pressButton(/^Saved in/), ...OPEN_LOCKED_MONTH],
    expectedText: 'See each cooldown behind',
  },
  {
    name: 'Item details, unused',
    launch: { tier: 'plus' },
    steps: [...ADD_TEMPLATE, openTab('Home'), ...OPEN_DETAILS],
    expectedText: 'Not used yet',
  },
  {
    name: 'Item details',
    launch: PRO,
    steps: [
      pressButton('More options for Fancy coffee'),
      pressButton('Details'),
    ],
    expectedText: 'Best run',
  },
  {
    name: 'Item details, locked',
    launch: FREE,
    steps: [...OPEN_DETAILS, ...OPEN_LOCKED_MONTH],
    expectedText: 'See kept and broken days',
  },
  {
    name: 'Settings, locked and with notifications denied',
    launch: { notifications: 'denied' },
    steps: [openTab('Settings')],
    expectedText: 'Notifications are turned off',
  },
  {
    name: 'Settings with sync paused',
    launch: { tier: 'pro' },
    steps: [
      openTab('Settings'),
      pressControl('switch', /^Cloud sync/),
      configureFakes(({ syncStore, lifecycle }) => {
        syncStore.setFailure('quotaExceeded');
        lifecycle.reenterForeground();
      }),
    ],
    expectedText: 'Sync paused',
  },
  {
    name: 'Paywall on Plus',
    launch: { tier: 'plus' },
    steps: OPEN_PAYWALL,
    expectedText: '/ month',
  },
  {
    name: 'Paywall while prices load',
    steps: [
      configureFakes(({ billing }) => billing.setLatency(600_000)),
      ...OPEN_PAYWALL,
    ],
    expectedText: 'Buy Plus',
  },
  {
    name: 'Paywall with the store unreachable',
    steps: [
      configureFakes(({ billing }) => billing.setMode('unreachable')),
      ...OPEN_PAYWALL,
    ],
    expectedText: 'could not be reached',
  },
  {
    name: 'Terms',
    steps: [...OPEN_PAYWALL, pressButton('Terms')],
    expectedText: 'Using Bide',
  },
  {
    name: 'Privacy',
    steps: [...OPEN_PAYWALL, pressButton('Privacy')],
    expectedText: 'Bide has no account',
  },
  {
    name: 'Unreadable storage',
    launch: { unreadable: true },
    expectedText: 'could not open your records',
  },
  {
    name: 'Corrupt storage',
    launch: { ...FREE, corrupt: true },
    expectedText: 'Your records are damaged',
  },
  {
    name: 'Storage from a newer version',
    steps: [relaunchWithNewerFormat],
    expectedText: 'Update Bide to continue',
  },
  {
    name: 'Unexpected error',
    launch: FREE,
    steps: [pressButton(/^Cinema night,/), causeRenderError],
    expectedText: 'Something went wrong',
  },
];
