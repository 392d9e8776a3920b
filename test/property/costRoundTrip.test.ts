import fc from 'fast-check';
import { parseCost } from '../../src/engine/input/parseCost';
import { MAX_COST } from '../../src/engine/limits';
import { CURRENCY_CODES } from '../../src/engine/templates/currencies';
import { memoizeByKey } from '../../src/utils/memoizeByKey';
import { createNumberFormatter } from '../../src/utils/numberFormatter';

const LOCALES = (
  'en-US en-GB en-IN en-ZA de-DE de-AT de-CH fr-FR fr-CA fr-CH es-ES es-MX es-PA it-IT ' +
  'pt-BR pt-PT pt-CV nl-NL sv-SE da-DK nb-NO fi-FI pl-PL cs-CZ hu-HU ru-RU uk-UA tr-TR ' +
  'he-IL ar-EG ar-KW ar-MA fa-IR ur-PK hi-IN mr-IN bn-BD ne-NP my-MM th-TH vi-VN id-ID ' +
  'ja-JP ko-KR zh-CN zh-TW'
).split(' ');
const RUN_OPTIONS = { seed: 20270108, numRuns: 500 };

const getFormatter = memoizeByKey(createNumberFormatter);
const localeArbitrary = fc.constantFrom(...LOCALES);
const moneyArbitrary = fc.record({
  currency: fc.constantFrom(...CURRENCY_CODES),
  amount: fc.oneof(
    fc.nat(MAX_COST),
    fc.nat(MAX_COST / 100).map(units => units * 100),
  ),
});

test.each(['formatMoney', 'formatShortMoney', 'formatEditableAmount'] as const)(
  'parseCost inverts %s',
  method => {
    fc.assert(
      fc.property(localeArbitrary, moneyArbitrary, (locale, money) => {
        const formatter = getFormatter(locale);
        const text = formatter[method](money);
        expect(parseCost(text, formatter.getCostFormat(money))).toEqual({
          isValid: true,
          value: money.amount,
        });
      }),
      RUN_OPTIONS,
    );
  },
);

test('an accepted cost has the significant digits of its text', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(..."0012345789.,' $"),
    maxLength: 9,
  });
  const getSignificantDigits = (text: string) =>
    text.replace(/\D/g, '').replace(/^0+|0+$/g, '');

  fc.assert(
    fc.property(localeArbitrary, textArbitrary, (locale, text) => {
      const money = { amount: 0, currency: 'USD' };
      const result = parseCost(text, getFormatter(locale).getCostFormat(money));
      fc.pre(result.isValid);
      expect(getSignificantDigits(String(result.value))).toBe(
        getSignificantDigits(text),
      );
    }),
    RUN_OPTIONS,
  );
});
