import type { Page } from '@playwright/test';
import { test } from './preview';

const LONG_NAME = 'The Very Long Name of a Noodle Restaurant Beside the Old Park';

/** Clicks the matching button of the topmost screen or sheet. */
function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name }).last().fill(text);
}

test('tags and activities', async ({ page, preview }) => {
  await preview.open();
  await clickButton(page, /^Noodle Corner, /);
  await clickButton(page, /Add tag$/);
  await preview.capture('library-tag-picker');
  await fillField(page, 'Find or create a tag', 'in');
  await preview.capture('library-tag-picker-create');
  await clickButton(page, 'Done');
  await clickButton(page, 'Back');

  await page.getByRole('tab', { name: 'Insights' }).click();
  await clickButton(page, 'Tags');
  await preview.capture('library-tags');
  await clickButton(page, 'New tag');
  await fillField(page, 'Name', 'sam');
  await clickButton(page, 'Save tag');
  await preview.capture('library-tag-duplicate');
  await page.mouse.click(160, 20);
  await page.getByRole('heading', { name: 'Discard your changes?' }).waitFor();
  await preview.capture('library-tag-discard');
  await clickButton(page, 'Discard');
  await clickButton(page, /^Sam, \d+ visits/);
  await preview.capture('library-tag-detail');
  await clickButton(page, 'Delete tag');
  await preview.capture('library-tag-delete');
  await clickButton(page, 'Delete');
  await clickButton(page, /^Cycling, /);
  await preview.capture('library-tag-transport');
  await clickButton(page, 'Back');
  await clickButton(page, /^Bus, /);
  await preview.capture('library-tag-unused');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  await clickButton(page, 'Activities');
  await preview.capture('library-activities');
  await clickButton(page, /^Food, \d+ visits/);
  await preview.capture('library-activity-editor');
  await fillField(page, 'Name', '');
  await fillField(page, 'Emoji or symbol', 'abc');
  await clickButton(page, 'Save activity');
  await preview.capture('library-activity-invalid');
});

test('search and place', async ({ page, preview }) => {
  await preview.open();
  await clickButton(page, 'Search');
  await preview.capture('library-search');
  await fillField(page, 'Search your history', '100%');
  await preview.capture('library-search-no-results');
  await fillField(page, 'Search your history', 'tomas summer');
  await preview.capture('library-search-notes');
  await fillField(page, 'Search your history', 'noodle');
  await preview.capture('library-search-places');

  await clickButton(page, 'Noodle Corner, San Francisco');
  await preview.capture('library-place');
  await clickButton(page, 'Show more');
  await preview.capture('library-place-visits');
  await clickButton(page, /^Default activity/);
  await preview.capture('library-activity-picker');
  await page.getByRole('radio', { name: 'Social' }).click();
  await clickButton(page, 'Edit place');
  await clickButton(page, 'Larger radius');
  await fillField(page, 'Name', LONG_NAME);
  await preview.capture('library-place-editor');
  await clickButton(page, 'Save place');
  await clickButton(page, 'Merge with a duplicate');
  await preview.capture('library-merge');
  await clickButton(page, /^Buena Vista Park, .* away/);
  await preview.capture('library-merge-confirm');
  await clickButton(page, 'Merge places');
  await page.getByRole('heading', { name: LONG_NAME }).scrollIntoViewIfNeeded();
  await preview.capture('library-place-merged');
});

test('no tags yet', async ({ page, preview }) => {
  await preview.open('scenario=empty');
  await page.getByRole('tab', { name: 'Insights' }).click();
  await clickButton(page, 'Tags');
  await preview.capture('library-tags-empty');
});
