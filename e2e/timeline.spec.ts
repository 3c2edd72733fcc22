import { expect, test } from './preview';

test('the demo history shows a full day', async ({ page, preview }) => {
  await preview.open();

  await expect(page.getByText('Noodle Corner')).toBeVisible();
});

test('swiping right opens the previous day', async ({ page, preview }) => {
  await preview.open();

  await page.mouse.move(80, 520);
  await page.mouse.down();
  await page.mouse.move(300, 520, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Yesterday', { exact: true })).toBeVisible();
});

test('the month picker opens the chosen day', async ({ page, preview }) => {
  await preview.open();

  await page.getByRole('button', { name: /Choose a day/ }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: 'Monday 13 April, has visits' }).click();

  await expect(page.getByText('Meiji Shrine')).toBeVisible();
});

test('a trace loaded from the panel shows its visit', async ({ page, preview }) => {
  const csv = [
    'timestamp,latitude,longitude,accuracy_m,speed_mps,event',
    '2020-01-01T18:00:00Z,37.7641,-122.4612,10,,stationary',
    '2020-01-01T19:00:00Z,37.7661,-122.4612,10,1.4,moving',
    '2020-01-01T19:05:00Z,37.7701,-122.4612,10,1.4,',
  ].join('\n');
  await page.setViewportSize({ width: 1000, height: 900 });
  await preview.open('scenario=empty');

  await page
    .getByLabel('Load a CSV trace')
    .setInputFiles({ name: 'trace.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });

  await expect(page.getByText('57 min', { exact: true })).toBeVisible();
});
