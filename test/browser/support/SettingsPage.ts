import type { Page } from '@playwright/test';
import type { BillingMode } from '../../../dev/fakes/FakeBilling';
import { test as homeTest } from './HomePage';

/** Locators and steps for Settings and the Paywall. */
class SettingsPage {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  openTab(name = 'Settings') {
    return this.page.getByRole('tab', { name }).click();
  }

  /** A row's accessible name is all of its text. `text` matches any part of it. */
  getRow(text: string) {
    return this.page.getByRole('button', { name: text });
  }

  getSwitch(title: string) {
    return this.page.getByRole('switch', { name: title });
  }

  async openPaywall(rowText = 'See plans') {
    await this.openTab();
    await this.getRow(rowText).click();
  }

  async setBillingMode(mode: BillingMode) {
    await this.page.evaluate(
      value => window.bide.services.billing.setMode(value),
      mode,
    );
  }

  async selectCurrency(query: string) {
    await this.getRow('Currency').click();
    await this.page.getByRole('textbox').fill(query);
    await this.page.getByRole('radio').first().click();
  }
}

export const test = homeTest.extend<{ settings: SettingsPage }>({
  settings: ({ page }, provide) => provide(new SettingsPage(page)),
});
