import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp, runOnPhone } from '../support/app';
import { createGeotaggedJpeg } from '../support/journal';

async function previewNewTravelogue() {
  const { phone } = await renderApp();
  await press('Journal', 'tab');
  await press('Write a travelogue');
  await press('Start writing');
  const title = await screen.findByLabelText('Title');
  await runOnPhone(() => fireEvent.changeText(title, 'A day in London'));
  phone.photoLibrary.nextPhotos = [createGeotaggedJpeg()];
  await press('Add photos');
  await press('Add text');
  const story = await screen.findByLabelText('Story');
  await runOnPhone(() => fireEvent.changeText(story, 'It rained.'));
  await press('Share');
  return phone;
}

it('opens the share sheet with a PDF of the photo and the text', async () => {
  const phone = await previewNewTravelogue();

  await press('Share PDF');

  const [file] = phone.shareSheet.sharedFiles;
  expect(file).toMatchObject({ name: 'A day in London.pdf', mimeType: 'application/pdf' });
  expect(Buffer.from(file.bytes).toString()).toMatch(/<figure><img .*It rained\./s);
});

it('opens the share sheet with an image', async () => {
  const phone = await previewNewTravelogue();
  const layout = { width: 360, height: 800 };
  fireEvent(await screen.findByTestId('story'), 'layout', { nativeEvent: { layout } });
  fireEvent(screen.getByLabelText('Photo'), 'loadEnd');

  await press('Share image');

  expect(phone.shareSheet.sharedFiles).toMatchObject([
    { name: 'A day in London.jpg', mimeType: 'image/jpeg' },
  ]);
});
