import { fireEvent, screen } from '@testing-library/react-native';
import { updateSettings } from '@/db/repositories/settings';
import { listVisits } from '@/db/repositories/visits';
import { launchApp, press, renderApp, runOnPhone } from '../support/app';
import { addPlace, addVisit } from '../support/history';
import {
  addSampleHistory,
  createPhoneFromBackup,
  exportZip,
  startServicesWithHistory,
} from '../support/storage';

async function typeConfirmation(text) {
  await press('Settings');
  await press('Delete all data');
  await press('Continue to delete');
  const field = await screen.findByLabelText('Type DELETE to confirm');
  await runOnPhone(() => fireEvent.changeText(field, text));
}

it('shows the fallback banner in cloud mode without an account', async () => {
  await renderApp({
    async seed(database, phone) {
      phone.cloudBackup.hasAccount = false;
      await updateSettings(database, { storageMode: 'cloud' });
    },
  });

  expect(await screen.findByText('Saving on this phone only')).toBeTruthy();
});

it('says in onboarding that the history was restored', async () => {
  const { storage, phone } = await startServicesWithHistory();
  await storage.snapshots.setMode('cloud');
  await storage.snapshots.prepareIfDue();
  await launchApp(await createPhoneFromBackup(phone));

  for (const name of ['Continue', 'Allow location', 'Continue']) await press(name);

  expect(await screen.findByText('2 visits were restored from your backup.')).toBeTruthy();
});

it('says in the import summary that existing visits won', async () => {
  const bytes = await exportZip(await startServicesWithHistory());
  const { phone } = await renderApp({
    seed: async database =>
      addVisit(database, await addPlace(database), { start: '12:00', end: '13:00' }),
  });
  phone.documentPicker.nextFile = { name: 'Roamleaf.zip', bytes };

  for (const name of ['Settings', 'Import', 'Choose a file', 'Import']) await press(name);

  expect(await screen.findByText(/the ones already on this phone were kept/)).toBeTruthy();
});

describe('Delete all data', () => {
  it('is disabled until the word has been typed', async () => {
    await renderApp({ seed: addSampleHistory });

    await typeConfirmation('DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it('returns to onboarding with an empty history', async () => {
    const { database } = await renderApp({ seed: addSampleHistory });
    await typeConfirmation('delete');

    await press('Delete everything');

    expect(await screen.findByText(/Your days/)).toBeTruthy();
    expect(await listVisits(database)).toEqual([]);
  });
});
