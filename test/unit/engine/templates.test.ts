import { parseCost } from '../../../src/engine/input/parseCost';
import { SELECTABLE_CATEGORIES } from '../../../src/engine/records';
import { CURRENCY_CODES } from '../../../src/engine/templates/currencies';
import { scaleCost } from '../../../src/engine/templates/scaleCost';
import { getTemplates } from '../../../src/engine/templates/templates';
import translations from '../../../src/locales/en/templates.json';
import { createNumberFormatter } from '../../../src/utils/numberFormatter';

function getAllTemplates(currency: string) {
  return SELECTABLE_CATEGORIES.flatMap(category =>
    getTemplates(category, currency),
  );
}

describe('getTemplates', () => {
  test.each(SELECTABLE_CATEGORIES)('returns at least five for %s', category => {
    expect(getTemplates(category, 'USD').length).toBeGreaterThanOrEqual(5);
  });

  test('has exactly one template for each translated name', () => {
    const ids = getAllTemplates('USD').map(template => template.id);
    expect(ids).toEqual(Object.keys(translations.names));
  });

  test('suggests only positive costs that the cost field accepts', () => {
    const formatter = createNumberFormatter('en-US');
    const failingCurrencies = CURRENCY_CODES.filter(currency => {
      const format = formatter.getCostFormat({ amount: 0, currency });
      return getAllTemplates(currency).some(
        ({ suggestedCost }) =>
          suggestedCost <= 0 ||
          !parseCost(String(suggestedCost / 100), format).isValid,
      );
    });
    expect(failingCurrencies).toEqual([]);
  });
});

describe('scaleCost', () => {
  test.each([
    [25, 'USD', 25],
    [6.5, 'USD', 6.5],
    [25, 'GBP', 20],
    [25, 'JPY', 2500],
    [25, 'INR', 550],
    [6.5, 'SEK', 60],
    [300, 'VND', 1_000_000],
    [25, 'XXX', 25],
  ])('scales %d dollars to %s %d', (dollars, currency, expected) => {
    expect(scaleCost(dollars, currency)).toBe(expected * 100);
  });
});
