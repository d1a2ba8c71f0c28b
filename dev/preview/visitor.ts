import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import { createI18n } from '@/services/i18n';

type Role = Parameters<Page['getByRole']>[0];

/** Uses the preview as a person would, in one language. */
export class Visitor {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    locale: string,
    /** Called at each screen worth looking at. */
    readonly look: (screenName: string) => Promise<void>,
  ) {
    this.t = createI18n([locale]).t;
  }

  async open(url: string): Promise<void> {
    await this.page.goto(url);
    await this.page.addStyleTag({ content: '#dev-panel { display: none } * { outline: none }' });
  }

  /** The last match is the one on top, in a sheet or a dialog. */
  press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    return this.page.getByRole(role, { name }).last().click();
  }

  type(label: string, text: string): Promise<void> {
    return this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  see(text: string): Promise<void> {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async scrollDown(): Promise<void> {
    await this.page.mouse.move(160, 400);
    await this.page.mouse.wheel(0, 700);
  }

  async pressInDevPanel(action: string): Promise<void> {
    for (const text of ['dev', action]) {
      await this.page.locator('#dev-panel').getByText(text, { exact: true }).dispatchEvent('click');
    }
  }
}
