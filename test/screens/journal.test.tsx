import { fireEvent, screen } from '@testing-library/react-native';
import { listBlockRows } from '@/db/repositories/travelogue-blocks';
import { press, renderApp, runOnPhone } from '../support/app';
import { addPlace, addVisit } from '../support/history';
import { addTravelogue } from '../support/journal';

/** Opens the editor of a travelogue with the blocks that `createBlocks(database)` returns. */
async function openEditor(createBlocks) {
  let travelogueId;
  const app = await renderApp({
    async seed(database) {
      travelogueId = await addTravelogue(database, { blocks: await createBlocks(database) });
    },
  });
  await press('Journal', 'tab');
  await press(/^London,/);
  await screen.findByLabelText('Title');
  const listStoredTexts = async () =>
    (await listBlockRows(app.database, travelogueId)).map(row => row.text);
  return { ...app, listStoredTexts };
}

async function addCafeVisit(database, fields) {
  const place = await addPlace(database, { name: 'Corner Café' });
  return addVisit(database, place, { start: '09:00', end: '10:00', ...fields });
}

const typeStory = text =>
  runOnPhone(() => fireEvent.changeText(screen.getByLabelText('Story'), text));

it('stores typed text at once, so that a killed app keeps it', async () => {
  const { listStoredTexts } = await openEditor(() => ['']);

  await typeStory('It rained');

  expect(await listStoredTexts()).toEqual(['It rained']);
});

it('keeps text that could not be stored, and stores it on Retry', async () => {
  const { phone, listStoredTexts } = await openEditor(() => ['']);
  phone.connection.run('pragma query_only = on');
  await typeStory('It rained');
  phone.connection.run('pragma query_only = off');

  await press('Retry');

  expect(await listStoredTexts()).toEqual(['It rained']);
});

it('restores a removed block, with its typed text, on Undo', async () => {
  const { listStoredTexts } = await openEditor(() => ['']);
  await typeStory('It rained');
  await press('Options for block 1, Text');
  await press('Remove');

  await press('Undo');

  expect(await listStoredTexts()).toEqual(['It rained']);
});

it('moves a block without dragging', async () => {
  const { listStoredTexts } = await openEditor(() => ['first', 'second']);

  await press('Options for block 1, Text');
  await press('Move down');

  expect(await listStoredTexts()).toEqual(['second', 'first']);
});

it('drafts a travelogue from the visits of its days', async () => {
  await openEditor(database => addCafeVisit(database).then(() => []));

  await press('Add all visits from these days');

  expect(await screen.findByText('Corner Café')).toBeOnTheScreen();
});

it('says when the visit of a block was deleted', async () => {
  await openEditor(async database => [
    { type: 'visit', visitId: (await addCafeVisit(database, { deleted: true })).id },
  ]);

  expect(screen.getByText('This visit was deleted')).toBeOnTheScreen();
});

it('reports a failed render, and opens no share sheet', async () => {
  const { phone } = await openEditor(() => ['It rained']);
  phone.pdfPrinter.printHtml = () => Promise.reject(new Error('PDF_WRITE_FAILED'));
  await press('Share');

  await press('Share PDF');

  expect(await screen.findByText('Couldn’t share this')).toBeOnTheScreen();
  expect(phone.shareSheet.sharedFiles).toEqual([]);
});

it('offers only a PDF for a travelogue that is too tall for an image', async () => {
  await openEditor(() => ['It rained']);
  await press('Share');

  const layout = { width: 360, height: 5000 };
  fireEvent(await screen.findByTestId('story'), 'layout', { nativeEvent: { layout } });

  expect(screen.queryByRole('button', { name: 'Share image' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});

it('deletes a travelogue after a confirmation', async () => {
  await renderApp({ seed: database => addTravelogue(database) });
  await press('Journal', 'tab');
  await press('Options for London');
  await press('Delete travelogue');

  await press('Delete');

  expect(await screen.findByText('Tell the story of a trip')).toBeOnTheScreen();
});
