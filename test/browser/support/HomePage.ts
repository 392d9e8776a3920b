import { expect, type Page } from '@playwright/test';
import { test as appTest } from './test';

/** Locators and steps for Home and the use sheet. */
class HomePage {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByLabel(name, { exact: true });
  }

  /** A row's accessible name is the item's name, a comma and its state. */
  getRow(itemName = 'Takeout') {
    return this.page.getByRole('button', { name: `${itemName},` });
  }

  getSavings() {
    return this.page.getByRole('button', { name: /^Saved in/ });
  }

  getCompliance() {
    return this.page.getByRole('img', { name: /^Compliance/ });
  }

  getSheet() {
    return this.page.getByRole('dialog');
  }

  async logKeptUse(itemName?: string) {
    await this.getRow(itemName).click();
    await this.closeSheetWith('Use now');
  }

  async openBreakDetails(itemName?: string) {
    await this.getRow(itemName).click();
    await this.getButton('Use anyway').click();
  }

  async logBrokenUse(itemName?: string) {
    await this.openBreakDetails(itemName);
    await this.closeSheetWith('Confirm');
  }

  /** Long-presses the row. */
  async openEditForm(itemName?: string) {
    await this.getRow(itemName).hover();
    await this.page.mouse.down();
    await this.page.getByRole('heading', { name: 'Edit Item' }).waitFor();
    await this.page.mouse.up();
  }

  async closeSheetWith(buttonName: string) {
    await this.getButton(buttonName).click();
    await expect(this.page.locator('[aria-modal]')).toHaveCount(0);
  }

  /** `localTime` has the form `2027-01-06T12:00`. */
  async chooseEarlierTime(localTime: string) {
    await this.page.getByRole('radio', { name: 'Earlier' }).click();
    await this.getField('Date and time of use').fill(localTime);
  }

  /** The live logs of every item, oldest first within an item. */
  readLogs() {
    return this.page.evaluate(() =>
      window.bide.runtime.store
        .getState()
        .data.value!.ledgers.flatMap(ledger => ledger.logs)
        .filter(log => !log.deleted),
    );
  }
}

export const test = appTest.extend<{ home: HomePage }>({
  home: ({ page }, provide) => provide(new HomePage(page)),
});
