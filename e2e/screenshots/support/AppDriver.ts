import type { Locator, Page } from '@playwright/test';
import path from 'node:path';

import { createTextPattern, type CaptureLanguage, type TranslationKey } from './translations';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'] as const;

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tabletPortrait: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
  desktop: { width: 1440, height: 900 },
};

/** Each level of measured views needs one more frame after a resize. */
const LAYOUT_FRAME_COUNT = 8;

/** Long enough for the download of a full library. */
const TEXT_TIMEOUT_MS = 120_000;

/** Operates the site in `language`, at phone size unless a scenario resizes it. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    readonly language: CaptureLanguage,
  ) {}

  getField(key: TranslationKey): Locator {
    return this.page.getByRole('textbox', { name: createTextPattern(this.language, key) }).first();
  }

  /** Clicks the first control whose name starts with the text of `key`, in the top dialog if any. */
  async pressControl(key: TranslationKey): Promise<void> {
    const name = createTextPattern(this.language, key);
    const dialogs = this.page.locator('[aria-modal="true"]');
    const scope = (await dialogs.count()) > 0 ? dialogs.last() : this.page;
    await CONTROL_ROLES.map((role) => scope.getByRole(role, { name }))
      .reduce((controls, control) => controls.or(control))
      .first()
      .click();
    await this.waitForLayout();
  }

  async waitForText(key: TranslationKey, state: 'visible' | 'hidden' = 'visible'): Promise<void> {
    const pattern = createTextPattern(this.language, key);
    await this.page
      .getByText(pattern)
      .filter({ visible: true })
      .first()
      .waitFor({ state, timeout: TEXT_TIMEOUT_MS });
  }

  async resizeViewport(viewportName: keyof typeof VIEWPORTS): Promise<void> {
    await this.page.setViewportSize(VIEWPORTS[viewportName]);
    await this.waitForLayout();
  }

  /** Writes `<language>/<stateName>.<viewport>.png` for each viewport, once `expectedKey` shows. */
  async captureState(stateName: string, expectedKey?: TranslationKey): Promise<void> {
    if (expectedKey) await this.waitForText(expectedKey);
    await this.page.mouse.move(0, 0);
    await this.captureViewports(stateName);
  }

  /** `enterState` runs in each viewport, for a state that a resize or a timeout ends. */
  async captureViewports(
    stateName: string,
    enterState?: (viewportName: string) => Promise<void>,
  ): Promise<void> {
    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await this.page.setViewportSize(viewport);
      await this.waitForLayout();
      await enterState?.(viewportName);
      await this.page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, this.language, `${stateName}.${viewportName}.png`),
      });
    }
    await this.resizeViewport('phone');
  }

  /** Opens a sheet or dialog through `controlKeys`, captures it and closes it. */
  async captureModal(stateName: string, ...controlKeys: TranslationKey[]): Promise<void> {
    for (const key of controlKeys) await this.pressControl(key);
    await this.page.getByRole('dialog').waitFor();
    await this.captureState(stateName);
    await this.page.keyboard.press('Escape');
    await this.waitForLayout();
  }

  private async waitForLayout(): Promise<void> {
    await this.page.evaluate(async (frameCount) => {
      await document.fonts.ready;
      for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
    }, LAYOUT_FRAME_COUNT);
  }
}
