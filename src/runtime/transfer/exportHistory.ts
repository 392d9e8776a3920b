import { getMonthRange } from '../../engine/calendar';
import { listHistory } from '../../engine/history';
import { getFirstHistoryMonth } from '../../engine/tiers';
import {
  selectCurrentMonth,
  selectFormatter,
  selectPreferences,
  selectZone,
} from '../../store/selectors/environmentSelectors';
import { selectItemStates } from '../../store/selectors/itemSelectors';
import { selectTier } from '../../store/selectors/tierSelectors';
import type { Command } from '../../store/types';
import { formatWallClock } from './formatWallClock';
import { saveFile, type SaveOutcome } from './saveFile';
import { serializeHistoryCsv } from './serializeHistoryCsv';

/** Exports the uses that the tier's History shows. */
export function exportHistory(): Command<Promise<SaveOutcome>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const zone = selectZone(state);
    const firstMonth = getFirstHistoryMonth(
      selectTier(state),
      selectCurrentMonth(state),
    );
    const start =
      firstMonth === null ? 0 : getMonthRange(firstMonth, zone).start;
    const range = { start, end: Infinity };
    const entries = listHistory(selectItemStates(state), range, true);
    if (entries.length === 0) {
      return 'empty';
    }
    const { locale, currency } = selectPreferences(state);
    const { decimalMark } = selectFormatter(state).getCostFormat({
      amount: 0,
      currency,
    });
    const { date } = formatWallClock(services.clock.now(), zone);
    return saveFile(services, {
      name: `bide-history-${date}.csv`,
      mimeType: 'text/csv',
      text: serializeHistoryCsv(entries, { zone, locale, decimalMark }),
    });
  };
}
