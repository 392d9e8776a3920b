import { parseCost } from '../../../src/engine/input/parseCost';
import { createNumberFormatter } from '../../../src/utils/numberFormatter';

function parseInLocale(text: string, locale: string, currency: string) {
  const formatter = createNumberFormatter(locale);
  return parseCost(text, formatter.getCostFormat({ amount: 0, currency }));
}

describe('parseCost', () => {
  test.each([
    ['25', 'en-US', 'USD', 2500],
    ['0', 'en-US', 'USD', 0],
    ['007', 'en-US', 'USD', 700],
    ['25.', 'en-US', 'USD', 2500],
    ['.5', 'en-US', 'USD', 50],
    ['19.99', 'en-US', 'USD', 1999],
    ['0.500', 'en-US', 'USD', 50],
    ['12,50', 'en-US', 'USD', 1250],
    ['12,50', 'de-DE', 'EUR', 1250],
    ['12.50', 'de-DE', 'EUR', 1250],
    ['1,250', 'en-US', 'USD', 125000],
    ['1.250', 'de-DE', 'EUR', 125000],
    ['1.250', 'en-US', 'KWD', 125],
    ['1,234.56', 'de-DE', 'EUR', 123456],
    ['1.234,56', 'en-US', 'USD', 123456],
    ['1,000,000', 'de-DE', 'EUR', 100000000],
    ['1,23,456.50', 'en-IN', 'INR', 12345650],
    ['1’234.50', 'de-CH', 'CHF', 123450],
    ["1'234", 'en-US', 'USD', 123400],
    ['1\u202f234,50\u00a0€', 'fr-FR', 'EUR', 123450],
    [' \t25\u200b\n', 'en-US', 'USD', 2500],
    ['$.50', 'en-US', 'USD', 50],
    ['US$ 25', 'en-US', 'USD', 2500],
    ['$25 USD', 'en-US', 'USD', 2500],
    ['25eur', 'de-DE', 'EUR', 2500],
    ['12€50', 'fr-FR', 'EUR', 1250],
    ['12,- €', 'de-DE', 'EUR', 1200],
    ['Fr. 12.–', 'de-CH', 'CHF', 1200],
    ['Rs.500/-', 'en-IN', 'INR', 50000],
    ['₹.500/-', 'en-IN', 'INR', 50000],
    ['S/. 12.50', 'es-PE', 'PEN', 1250],
    ['49,90 zł', 'en-US', 'PLN', 4990],
    ['500', 'ja-JP', 'JPY', 50000],
    ['500.00', 'ja-JP', 'JPY', 50000],
    ['１，５００円', 'ja-JP', 'JPY', 150000],
    ['١٬٢٣٤٫٥٠', 'ar-EG', 'EGP', 123450],
    ['۲۵', 'en-US', 'USD', 2500],
    ['२५.५०', 'hi-IN', 'INR', 2550],
  ])('parses %j in %s %s as %i', (text, locale, currency, value) => {
    expect(parseInLocale(text, locale, currency)).toEqual({
      isValid: true,
      value,
    });
  });

  test.each([
    ['  ', 'en-US', 'USD', 'empty'],
    ['$', 'en-US', 'USD', 'empty'],
    ['.', 'en-US', 'USD', 'empty'],
    ['about 20', 'en-US', 'USD', 'notNumber'],
    ['10-20', 'en-US', 'USD', 'notNumber'],
    ['$5 $100', 'en-US', 'USD', 'notNumber'],
    ['1e3', 'en-US', 'USD', 'notNumber'],
    ['5k', 'en-US', 'USD', 'notNumber'],
    ['5K$', 'en-US', 'USD', 'notNumber'],
    ['5²', 'en-US', 'USD', 'notNumber'],
    ['50¢', 'en-US', 'USD', 'notNumber'],
    ['1万円', 'ja-JP', 'JPY', 'notNumber'],
    ['-5', 'en-US', 'USD', 'negative'],
    ['−$5.00', 'en-US', 'USD', 'negative'],
    ['€ -5', 'nl-NL', 'EUR', 'negative'],
    ['($5.00)', 'en-US', 'USD', 'negative'],
    ['1.250', 'en-US', 'USD', 'ambiguous'],
    ['1,000', 'de-DE', 'EUR', 'ambiguous'],
    ['1.234', 'fr-FR', 'EUR', 'ambiguous'],
    ['1.2.3', 'en-US', 'USD', 'invalidGrouping'],
    ['12 50', 'en-US', 'USD', 'invalidGrouping'],
    ['12,34.50', 'en-US', 'USD', 'invalidGrouping'],
    ['1,0000', 'en-US', 'USD', 'invalidGrouping'],
    ['1000,000', 'ja-JP', 'JPY', 'invalidGrouping'],
    ['25.0000', 'vi-VN', 'VND', 'invalidGrouping'],
    [',500', 'en-US', 'USD', 'invalidGrouping'],
    ['12.345', 'en-US', 'USD', 'tooManyDecimals'],
    ['0,125', 'en-US', 'USD', 'tooManyDecimals'],
    ['1.255', 'en-US', 'KWD', 'tooManyDecimals'],
    ['500.5', 'ja-JP', 'JPY', 'tooManyDecimals'],
    ['1000000.01', 'en-US', 'USD', 'tooLarge'],
    ['99999999999999999999999', 'en-US', 'USD', 'tooLarge'],
  ])('rejects %j in %s %s as %s', (text, locale, currency, error) => {
    expect(parseInLocale(text, locale, currency)).toEqual({
      isValid: false,
      error,
    });
  });

  test('rejects a megabyte of digits by its length', () => {
    expect(parseInLocale('1'.repeat(1_000_000), 'en-US', 'USD')).toEqual({
      isValid: false,
      error: 'tooLong',
    });
  });
});
