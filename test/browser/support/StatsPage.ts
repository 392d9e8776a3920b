import type { Locator, Page } from '@playwright/test';
import { test as settingsTest } from './SettingsPage';

const SWIPE_DISTANCE = 120;

/** Locators and steps for Stats, Savings and item details. */
class StatsPage {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  openTab() {
    return this.page.getByRole('tab', { name: 'Stats' }).click();
  }

  getSavings() {
    return this.page.getByRole('button', { name: /^Estimated savings/ });
  }

  /** A tile, category bar or calendar day. Its accessible name is `label`, a comma and its values. */
  getFigure(label: string) {
    return this.page.getByRole('group', { name: `${label},` });
  }

  getItemBar(itemName = 'Takeout') {
    return this.page
      .getByRole('button', { name: /, \d+ of \d+ kept/ })
      .filter({ hasText: itemName });
  }

  getMonthBars(monthName: string) {
    return this.page.getByRole('radio', { name: monthName });
  }

  getHistoryRows(kind = 'Kept|Broken') {
    return this.page.getByRole('button', { name: new RegExp(`, (${kind}), `) });
  }

  getCreditRows() {
    return this.page.getByRole('button', { name: /, Ended / });
  }

  /** The unlock button of the card headed `title`. */
  getLock(title: string) {
    return this.page
      .getByRole('heading', { name: title })
      .locator('..')
      .getByRole('button', { name: /^Unlock with/ });
  }

  async stepBack(monthCount = 1) {
    for (let step = 0; step < monthCount; step += 1) {
      await this.page.getByRole('button', { name: 'Previous month' }).click();
    }
  }

  /** `direction` is -1 for a swipe to the left. */
  async swipeRow(row: Locator, direction: -1 | 1 = -1) {
    await row.hover();
    const { x, y, width, height } = (await row.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(
      x + width / 2 + direction * SWIPE_DISTANCE,
      y + height / 2,
      { steps: 6 },
    );
    await this.page.mouse.up();
  }

  /** Starts on Home. */
  async openDetails(itemName = 'Takeout') {
    await this.page
      .getByRole('button', { name: `More options for ${itemName}` })
      .click();
    const menuItem = this.page.getByText('Details', { exact: true });
    await menuItem.click();
    await menuItem.waitFor({ state: 'hidden' });
  }
}

export const test = settingsTest.extend<{ stats: StatsPage }>({
  stats: ({ page }, provide) => provide(new StatsPage(page)),
});
