import { screen } from '@testing-library/react-native';
import { listVisits } from '@/db/repositories/visits';
import { press, renderApp, runOnPhone } from '../support/app';
import { createGoogleCommute, formatAndroidExport } from '../support/import-files';

const COMMUTE = formatAndroidExport(createGoogleCommute());

async function openImportScreen() {
  const app = await renderApp({ time: '240:00' });
  await press(/^Import/);
  return app;
}

async function chooseFile(phone, text) {
  phone.documentPicker.nextFile = { name: 'Timeline.json', bytes: new TextEncoder().encode(text) };
  await press('Choose a file');
}

it('opens the last imported day from the summary', async () => {
  const { phone } = await openImportScreen();
  await chooseFile(phone, COMMUTE);

  await press('Show in Timeline');

  expect(await screen.findByText(/8 h 40 min$/)).toBeOnTheScreen();
});

it('names the cause of a refusal', async () => {
  const { phone } = await openImportScreen();

  await chooseFile(phone, COMMUTE.slice(0, 500));

  expect(await screen.findByText('This file is cut short')).toBeOnTheScreen();
});

it('removes its copy of the picked file', async () => {
  const { phone } = await openImportScreen();

  await chooseFile(phone, COMMUTE);

  await screen.findByText('History imported');
  expect([...phone.fileSystem.files.keys()].filter(path => path.endsWith('picked-file'))).toEqual(
    [],
  );
});

/** Starts an import that waits before its first read. Returns the function that resumes it. */
async function startSuspendedImport(phone) {
  const { getSize } = phone.fileSystem;
  let resume;
  phone.fileSystem.getSize = path =>
    new Promise(resolve => (resume = () => resolve(getSize(path))));
  await chooseFile(phone, COMMUTE);
  return () => runOnPhone(resume);
}

it('stores nothing after Cancel', async () => {
  const { phone, database } = await openImportScreen();
  const resumeImport = await startSuspendedImport(phone);

  await press('Cancel');
  await resumeImport();

  expect(await screen.findByText('Import cancelled')).toBeOnTheScreen();
  expect(await listVisits(database)).toEqual([]);
});

it('stores nothing after leaving the screen', async () => {
  const { phone, database } = await openImportScreen();
  const resumeImport = await startSuspendedImport(phone);

  await press('Back');
  await press('Stop importing');
  await resumeImport();

  expect(await listVisits(database)).toEqual([]);
});

it('hands a zip to the bundle import', async () => {
  const { phone } = await openImportScreen();

  await chooseFile(phone, 'PK, but not a valid archive');

  expect(await screen.findByText(/^Part of it is missing or unreadable/)).toBeOnTheScreen();
});
