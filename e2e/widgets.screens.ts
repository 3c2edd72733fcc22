import type { Page } from '@playwright/test';
import { test } from './preview';

const click = (
  page: Page,
  name: string | RegExp,
  role: 'button' | 'tab' | 'checkbox' = 'button',
): Promise<void> => page.getByRole(role, { name, exact: true }).last().click();

test('widgets', async ({ page, preview }) => {
  await preview.open();
  await click(page, 'Settings');
  await click(page, /^Widgets/);
  await preview.capture('widgets-empty');
  await click(page, 'Add widget');
  await click(page, /^Show/);
  await click(page, 'Work', 'checkbox');
  await click(page, 'Day', 'tab');
  await preview.capture('widgets-editor');
  await click(page, 'Save');

  await click(page, 'Add widget');
  await click(page, /^Show/);
  await click(page, 'Places', 'tab');
  await page.getByRole('checkbox').nth(2).click();
  await click(page, 'Month', 'tab');
  await click(page, 'Save');
  await click(page, 'Add widget');
  await click(page, 'Save');
  await preview.capture('widgets-list');

  await page.evaluate(async () => {
    const { database } = await window.preview.runtime.getServices();
    await database.runTransaction(async transaction => {
      await transaction.run(`update widget_configs set target_id = 'deleted' where range = 'day'`);
      await transaction.run(
        `update widget_configs set metric = 'tag', target_id = (select id from tags where name = 'Train') where range = 'week'`,
      );
    });
  });
  await click(page, /^Edit Deleted/);
  await preview.capture('widgets-deleted-target');
  await click(page, 'Back');
  await click(page, /^Edit Train/);
  await preview.capture('widgets-no-time');
  await click(page, 'Back');
  await page.getByText('If it looks like this').scrollIntoViewIfNeeded();
  await preview.capture('widgets-stale');
});

test('shortcuts', async ({ page, preview }) => {
  await preview.open();
  await click(page, 'Settings');
  await click(page, /^Shortcuts/);
  await preview.capture('shortcuts');
  await click(page, 'Run Today’s time by activity');
  await preview.capture('shortcuts-today');
  await page.evaluate(() => {
    const { commandQueue, clock } = window.preview.phone;
    commandQueue.enqueue('startVisit', clock.getTime() - 8 * 3_600_000);
  });
  await preview.capture('shortcuts-missing-place');
});
