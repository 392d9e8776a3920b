import { createTimeZone } from '../../../dev/fakes/createTimeZone';
import {
  buildItemCalendar,
  type ItemCalendar,
} from '../../../src/engine/itemCalendar';
import { createItemState, JANUARY_2027 } from '../../support/createItemState';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

function buildCalendar({
  useDates = [] as string[],
  month = JANUARY_2027,
  zoneId = 'UTC',
  firstWeekday = SUNDAY,
}) {
  return buildItemCalendar(
    createItemState(useDates),
    month,
    createTimeZone(zoneId),
    firstWeekday,
  );
}

function findDay({ weeks }: ItemCalendar, dayOfMonth: number) {
  return weeks.flat().find(day => day?.dayOfMonth === dayOfMonth);
}

test.each([
  [SUNDAY, 5],
  [MONDAY, 4],
  [SATURDAY, 6],
])(
  'with firstWeekday %i, Friday 1 January is in column %i',
  (firstWeekday, columnIndex) => {
    expect(
      buildCalendar({ firstWeekday }).weeks[0]![columnIndex],
    ).toMatchObject({ dayOfMonth: 1 });
  },
);

test('the weekdays start at firstWeekday', () => {
  expect(buildCalendar({ firstWeekday: MONDAY }).weekdays).toEqual([
    1, 2, 3, 4, 5, 6, 0,
  ]);
});

test('a month that fills four weeks has no empty row', () => {
  expect(
    buildCalendar({ month: JANUARY_2027 + 1, firstWeekday: MONDAY }).weeks,
  ).toHaveLength(4);
});

test('February 2028 has 29 days', () => {
  const { weeks } = buildCalendar({ month: JANUARY_2027 + 13 });

  expect(weeks.flat().filter(day => day !== null)).toHaveLength(29);
});

test('a day counts both its kept and its broken uses', () => {
  const calendar = buildCalendar({
    useDates: ['2027-01-05T08:00Z', '2027-01-05T12:00Z', '2027-01-05T18:00Z'],
  });

  expect(findDay(calendar, 5)).toMatchObject({ keptCount: 1, brokenCount: 2 });
});

test.each([
  ['America/New_York', 5],
  ['Asia/Tokyo', 6],
])('in %s a use at 20:00 UTC on the 5th is on day %i', (zoneId, dayOfMonth) => {
  const calendar = buildCalendar({ useDates: ['2027-01-05T20:00Z'], zoneId });

  expect(findDay(calendar, dayOfMonth)).toMatchObject({ keptCount: 1 });
});
