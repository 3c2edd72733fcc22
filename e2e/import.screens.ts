import { chooseFile, createGoogleExport, openImportScreen } from './import-steps';
import { test } from './preview';

test('import', async ({ page, preview }) => {
  await openImportScreen(page, preview);
  await preview.capture('import-start');

  await chooseFile(
    page,
    'Location History (Timeline) from my old phone, 2014 to 2019.json',
    '{"locations":[]}',
  );
  await page.getByText('This is a Google Takeout file').waitFor();
  await preview.capture('import-refused');

  await chooseFile(page, 'Timeline.json', createGoogleExport(15_000_000));
  await page.getByText(/^\d\d%$/).waitFor();
  await preview.capture('import-progress');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByText('Import cancelled').waitFor();
  await page.getByText('GPX tracks').scrollIntoViewIfNeeded();
  await preview.capture('import-cancelled');

  const withIncompleteVisit = createGoogleExport(1_000_000).replace('"endTime"', '"other"');
  await chooseFile(page, 'Timeline.json', withIncompleteVisit);
  await page.getByText('History imported').waitFor();
  await preview.capture('import-summary');

  await chooseFile(page, 'Timeline.json', withIncompleteVisit);
  await page.getByText('Nothing new to add').waitFor();
  await preview.capture('import-nothing-new');
});
