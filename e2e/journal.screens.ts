import { addPhotos, pressButton, printSharedPdf, saveSharedImage } from './journal';
import { test } from './preview';

test('journal, demo travelogues', async ({ page, preview }, { project }) => {
  const directory = `screenshots/${project.name}`;
  await preview.open();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await preview.capture('journal-list');
  await pressButton(page, /^Options for Tokyo/);
  await pressButton(page, 'Delete travelogue');
  await preview.capture('journal-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^A slow week/);
  await preview.capture('journal-editor');
  await pressButton(page, 'Options for block 4, Photo');
  await preview.capture('journal-block-options');
  await pressButton(page, 'Remove');
  await preview.capture('journal-removed');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Share');
  await preview.capture('journal-preview');
  await saveSharedImage(page, `${directory}/journal-shared.jpg`);
  await printSharedPdf(page, `${directory}/journal-demo.pdf`);
  await pressButton(page, 'Back');

  await pressButton(page, 'Add visits');
  await pressButton(page, /^Select all, Sunday/);
  await preview.capture('journal-visit-picker');
  await pressButton(page, /^Add \d+ visits/);

  await page.evaluate(async () => {
    const { phone, runtime } = window.preview;
    const driver = await phone.openSqlDriver();
    await driver.executeStatement(
      `update visits set deleted = 1 where place_id in (select id from places where name = ?)`,
      ['Pastelaria Aurora'],
    );
    await driver.executeStatement(`update places set name = ? where name = 'Casa do Miradouro'`, [
      'Casa do Miradouro de Nossa Senhora do Monte Boutique Lodging',
    ]);
    await phone.fileSystem.remove(`${phone.fileSystem.dataDirectory}/photos`);
    await (await runtime.getServices()).database.runTransaction(async () => {});
  });
  await pressButton(page, 'Back');
  await preview.capture('journal-list-artwork');
  await pressButton(page, /^A slow week/);
  await page.getByText('This photo isn’t on this phone').first().scrollIntoViewIfNeeded();
  await preview.capture('journal-missing');
  await pressButton(page, 'Share');
  await page.evaluate(() => {
    window.preview.phone.pdfPrinter.printHtml = () => Promise.reject(new Error('printHtml failed'));
  });
  await pressButton(page, 'Share PDF');
  await preview.capture('journal-share-failed');
});

test('journal, first travelogue', async ({ page, preview }, { project }) => {
  await preview.open('scenario=empty');
  await page.getByRole('tab', { name: 'Journal' }).click();
  await preview.capture('journal-empty');
  await pressButton(page, 'Write a travelogue');
  await pressButton(page, /^Monday 4 May/);
  await pressButton(page, /^Saturday 9 May/);
  await preview.capture('journal-new');
  await pressButton(page, 'Start writing');
  await preview.capture('journal-blank');
  await pressButton(page, 'Add visits');
  await preview.capture('journal-no-visits');
  await pressButton(page, 'Change dates');
  await pressButton(page, 'Done');
  await page.getByRole('textbox', { name: 'Title' }).fill('Fish & <chips> by the sea 🐟');
  await pressButton(page, 'Add text');
  await page.getByRole('textbox', { name: 'Story' }).fill('It rained.\nWe went <b>anyway</b>. ☔️');
  await pressButton(page, 'Share');
  await printSharedPdf(page, `screenshots/${project.name}/journal-one-block.pdf`);
  await pressButton(page, 'Back');

  await page.evaluate(async () => {
    const { database } = await window.preview.runtime.getServices();
    database.runTransaction = () => Promise.reject(new Error('database or disk is full'));
  });
  await page.getByRole('textbox', { name: 'Story' }).pressSequentially('!');
  await preview.capture('journal-not-saved');
});

test('journal, long travelogue', async ({ page, preview }, { project }) => {
  await preview.open();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await pressButton(page, 'New travelogue');
  await pressButton(page, /^Saturday 9 May/);
  await pressButton(page, /^Wednesday 13 May/);
  await pressButton(page, 'Start writing');
  await preview.capture('journal-first-draft');
  await addPhotos(page, 15);
  await pressButton(page, 'Add visits');
  await pressButton(page, 'Add all visits from these days');
  for (let index = 0; index < 4; index += 1) {
    await pressButton(page, 'Add text');
    await page.locator('textarea:placeholder-shown:focus').waitFor();
    await page.keyboard.insertText('The fog lifted just as we reached the top. '.repeat(30));
  }
  await addPhotos(page, 15);
  await pressButton(page, 'Share');
  await preview.capture('journal-too-tall');
  await printSharedPdf(page, `screenshots/${project.name}/journal-long.pdf`);
});
