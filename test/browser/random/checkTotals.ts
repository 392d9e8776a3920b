import { expect, type Page } from '@playwright/test';
import { computeItemSavings, computeMonthTotals } from './expectedTotals';

/** Runs in the page. Reads the screen and the storage in one task, so that they match in time. */
function readScreenAndDevice() {
  const { clock, storage } = window.bide.services;
  const findVisible = (selector: string) =>
    [...document.querySelectorAll(selector)].filter(element =>
      element.checkVisibility(),
    );
  return {
    title: findVisible('main [role=heading]')[0].textContent!,
    month: findVisible('[aria-label="Previous month"] + *').at(0)?.textContent,
    labels: findVisible('main [aria-label]').map(element => element.ariaLabel!),
    device: {
      storage: Object.fromEntries(storage.entries),
      now: clock.now(),
      timeZone: clock.getTimeZone().id,
    },
  };
}

/** `label` has the form `Title, $1.00, ¥2, caption`. Returns hundredths, ascending and without zeros. */
function parseAmounts(label: string) {
  const values = label.split(', ').slice(1, -1).join(' ');
  return values
    .match(/\d[\d,.]*/g)!
    .map(digits => Math.round(100 * Number(digits.replaceAll(',', ''))))
    .filter(hundredths => hundredths > 0)
    .sort((left, right) => left - right);
}

function parsePercent(label: string) {
  const match = label.match(/(\d+)%/);
  return match && Number(match[1]);
}

/** Compares each total on screen with the stored records. Returns how many it compared. */
export async function checkTotals(page: Page) {
  const { title, month, labels, device } =
    await page.evaluate(readScreenAndDevice);
  const figureLabels = labels.filter(label =>
    /^(Saved in|Estimated savings|Really spent|Total saved|Compliance)/.test(
      label,
    ),
  );
  const expected = computeMonthTotals(device, month);
  for (const label of figureLabels) {
    if (label.startsWith('Compliance')) {
      expect(parsePercent(label), label).toBe(expected.compliancePercent);
    } else if (label.startsWith('Really spent')) {
      expect(parseAmounts(label), label).toEqual(expected.spent);
    } else if (label.startsWith('Total saved')) {
      expect(computeItemSavings(device, title), label).toContainEqual(
        parseAmounts(label),
      );
    } else {
      expect(parseAmounts(label), label).toEqual(expected.saved);
    }
  }
  return figureLabels.length;
}
