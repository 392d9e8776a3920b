import Papa from 'papaparse';
import type { TimeZone } from '../../engine/calendar';
import type { HistoryEntry } from '../../engine/history';
import {
  HUNDREDTHS_PER_UNIT,
  MAX_FRACTION_DIGITS,
} from '../../engine/input/costFormat';
import type { Hundredths, Item } from '../../engine/records';
import { i18n } from '../../locales/i18n';
import { memoizeByKey } from '../../utils/memoizeByKey';
import { formatWallClock } from './formatWallClock';

interface CsvOptions {
  readonly zone: TimeZone;
  readonly locale: string;
  readonly decimalMark: string;
}

const COLUMNS = [
  'date',
  'time',
  'item',
  'emoji',
  'category',
  'result',
  'plannedCost',
  'actualCost',
  'currency',
  'note',
] as const;

type Row = Record<(typeof COLUMNS)[number], string>;

/** Excel splits on semicolons here although the decimal mark is a point. */
const SWISS_LOCALE_PATTERN = /-(CH|LI)\b/;
/** Includes the full-width signs, which Excel in East Asian locales also evaluates. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** Text such as `7-11` or `007`, which a spreadsheet would turn into a date or a number. */
const NUMERIC_PATTERN = /^\d[\d\s.,:/%-]*$/;

/** A leading apostrophe makes a spreadsheet keep the cell as text. */
function escapeText(text: string): string {
  return FORMULA_PATTERN.test(text) || NUMERIC_PATTERN.test(text)
    ? `'${text}`
    : text;
}

function createItemCells(
  item: Item,
): Pick<Row, 'item' | 'emoji' | 'category' | 'currency'> {
  return {
    item: escapeText(item.name),
    emoji: escapeText(item.emoji),
    category: i18n.t(`common.categories.${item.category}`),
    currency: item.currency,
  };
}

/** Uses the delimiter and decimal mark that Excel expects in `locale`. */
export function serializeHistoryCsv(
  entries: readonly HistoryEntry[],
  { zone, locale, decimalMark }: CsvOptions,
): string {
  const hasDecimalComma = decimalMark === ',';
  const delimiter =
    hasDecimalComma || SWISS_LOCALE_PATTERN.test(locale) ? ';' : ',';
  const getItemCells = memoizeByKey(createItemCells);
  const kindLabels = {
    kept: i18n.t('common.kept'),
    broken: i18n.t('common.broken'),
  };

  function formatAmount(amount: Hundredths): string {
    const text = (amount / HUNDREDTHS_PER_UNIT).toFixed(MAX_FRACTION_DIGITS);
    return hasDecimalComma ? text.replace('.', ',') : text;
  }

  function createCells({ item, log }: HistoryEntry): string[] {
    const row: Row = {
      ...formatWallClock(log.usedAt, zone),
      ...getItemCells(item),
      result: kindLabels[log.kind],
      plannedCost: formatAmount(log.plannedCost),
      actualCost: formatAmount(log.actualCost),
      note: escapeText(log.note ?? ''),
    };
    return COLUMNS.map(column => row[column]);
  }

  const csv = Papa.unparse(
    {
      fields: COLUMNS.map(column =>
        i18n.t(`transfer.export.columns.${column}`),
      ),
      data: entries.map(createCells),
    },
    { delimiter },
  );
  // Without a byte-order mark, Excel decodes the file in the system's legacy code page.
  return Papa.BYTE_ORDER_MARK + csv;
}
