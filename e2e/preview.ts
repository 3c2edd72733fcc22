import { test as base, expect, type Page } from '@playwright/test';

/** The demo then ends on Thursday 14 May 2026 at 18:42 in San Francisco. */
const NOW = '2026-05-15T02:00:00Z';
const LOAD_TIMEOUT_MS = 240_000;
const SAFE_AREA = { top: 47, bottom: 34 };
const CONTROLS = ['button', 'tab', 'switch', 'checkbox', 'radio', 'link', 'textbox', 'slider'];

export interface Preview {
  /** Opens the demo past onboarding. `query` adds parameters, such as `scenario=empty`. */
  open(query?: string): Promise<void>;
  openOnboarding(): Promise<void>;
  /** Saves `screenshots/PROJECT/name.png`, and fails if a control on screen has no label. */
  capture(name: string): Promise<void>;
}

/** Fails a test that logs a console error or ends on a screen with an unlabelled control. */
export const test = base.extend<{ preview: Preview }>({
  async preview({ page }, runTest, testInfo) {
    const errors: string[] = [];
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', error => errors.push(error.message));
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA });

    await runTest({
      async open(query = '') {
        await page.goto(`/?onboarded&now=${NOW}&${query}`);
        await page.getByRole('tab', { name: 'Timeline' }).waitFor({ timeout: LOAD_TIMEOUT_MS });
      },
      async openOnboarding() {
        await page.goto(`/?scenario=empty&now=${NOW}`);
        await page.getByRole('button', { name: 'Continue' }).waitFor({ timeout: LOAD_TIMEOUT_MS });
      },
      async capture(name) {
        // Lets sheet animations, fonts and the basemap finish.
        await page.waitForTimeout(900);
        await page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` });
        expect(await listUnlabelledControls(page)).toEqual([]);
      },
    });
    expect(await listUnlabelledControls(page)).toEqual([]);
    expect(errors).toEqual([]);
  },
});

async function listUnlabelledControls(page: Page): Promise<string[]> {
  const snapshot = await page.locator('#phone').ariaSnapshot();
  const unlabelled = new RegExp(`^\\s*- (${CONTROLS.join('|')})( \\[.*\\])?(:.*)?$`);
  return snapshot.split('\n').filter(line => unlabelled.test(line));
}

export { expect };
