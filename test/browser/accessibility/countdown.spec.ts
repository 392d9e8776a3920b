import { MS_PER_SECOND } from '../../../src/engine/timeUnits';
import { expect, test } from '../support/test';
import { getTopLayer } from '../support/topLayer';
import { recordSpokenChanges } from './checks/recordSpokenChanges';

const ROW = 'Fancy coffee,';
const BUTTONS_BY_VIEW = {
  Home: [],
  'Break Warning': [ROW],
  'Break details': [ROW, 'Use anyway'],
  'Item details': ['More options for Fancy coffee', 'Details'],
};

for (const [viewName, buttonNames] of Object.entries(BUTTONS_BY_VIEW)) {
  test(`the seconds tick silently: ${viewName}`, async ({ app, page }) => {
    await app.open({ sample: 'demo' });
    for (const name of buttonNames) {
      await page.getByRole('button', { name }).click();
    }
    await app.waitUntilIdle();

    const spokenChanges = await recordSpokenChanges(page, async () => {
      await app.evaluateServices(
        ({ clock }, durationMs) => clock.advanceTimeSilently(durationMs),
        5 * MS_PER_SECOND,
      );
      await getTopLayer(page)
        .getByText('42m 5s')
        .filter({ visible: true })
        .waitFor();
    });

    expect(spokenChanges).toEqual([]);
  });
}
