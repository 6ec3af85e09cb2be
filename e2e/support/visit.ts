import { expect, type Locator } from '@playwright/test';

import type { AppPage } from '.';
import { inspect } from './inspect';

type Name = string | RegExp;

/** The ways to move about one screen, inspecting each view on arrival. */
export class Visit {
  constructor(
    readonly app: AppPage,
    private readonly screen: string,
  ) {}

  button(name: Name): Locator {
    return this.app.getByRole('button', { name }).first();
  }

  text(words: Name): Locator {
    return this.app.getByText(words).filter({ visible: true }).first();
  }

  field(name: Name): Locator {
    return this.app.getByRole('textbox', { name }).first();
  }

  see(view: string, main: Locator): Promise<void> {
    return inspect(this.app, `${this.screen} ${view}`.trim(), main);
  }

  async open(path: string, main: Locator, view = ''): Promise<void> {
    await this.app.goto(path);
    await this.see(view, main);
  }

  /** Every tab but the first, which is open already. It fails if the strip has one that is not listed. */
  async tabs(views: Record<string, { main: Locator; sheets?: Name[] }>): Promise<void> {
    await expect(this.app.getByRole('tab')).toHaveCount(Object.keys(views).length + 1);
    for (const [name, { main, sheets = [] }] of Object.entries(views)) {
      await this.app.getByRole('tab', { name }).click();
      await this.see(name, main);
      await this.sheets(...sheets);
    }
  }

  /** Opens the sheet behind each of these buttons, and closes it again. */
  async sheets(...buttons: Name[]): Promise<void> {
    const sheet = this.app.getByRole('dialog');
    for (const name of buttons) {
      await this.button(name).click();
      await this.see(`sheet ${String(name)}`, sheet.getByRole('button', { disabled: false }).last());
      await sheet.getByRole('button', { name: 'Close', exact: true }).first().click();
      await expect(sheet).toBeHidden();
    }
  }
}
