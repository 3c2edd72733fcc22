import { fireEvent, render, screen } from '@testing-library/react-native';
import { listVisits } from '@/db/repositories/visits';
import { listWidgetConfigs, saveWidgetConfig } from '@/db/repositories/widget-configs';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { createTrendLink } from '@/lib/navigation/links';
import { createI18n } from '@/locales/create-i18n';
import { WidgetChooserRoot } from '@/navigation/WidgetChooserRoot';
import { createRuntime } from '@/runtime/runtime';
import { launchApp, press, renderApp, runOnPhone } from '../support/app';
import { addPlace, addVisit } from '../support/history';
import { createTestPhone } from '../support/phone';
import { parseTime } from '../support/samples';

const WORK = STARTER_ACTIVITIES.work;
const CONFIG = { id: 'w1', metric: 'activity', targetId: WORK.id, range: 'week' };

async function seed(database) {
  const office = await addPlace(database, { name: 'Office' });
  await addVisit(database, office, { start: '09:00', activityId: WORK.id });
  await saveWidgetConfig(database, CONFIG);
}

describe('links', () => {
  it('opens the trend of a widget that launches the app', async () => {
    const phone = await createTestPhone();
    await phone.preferences.setItem('hasCompletedOnboarding', 'true');
    phone.linkSource.open(createTrendLink({ metric: 'activity', id: WORK.id }, 'month'));

    await launchApp(phone);

    expect(await screen.findByRole('tab', { name: 'Month', selected: true })).toBeOnTheScreen();
    expect(screen.getAllByText('Work')).not.toHaveLength(0);
  });

  it('shows today’s time by activity', async () => {
    const { phone } = await renderApp({ seed });

    await runOnPhone(() => phone.linkSource.open('roamleaf://today'));

    expect(await screen.findByRole('button', { name: 'Work, 11 h' })).toBeOnTheScreen();
  });

  it('never writes', async () => {
    const { phone, database } = await renderApp({ seed });
    const visits = await listVisits(database);

    for (const path of ['startVisit', 'endVisit', 'today?action=endVisit', 'today', 'widgets'])
      await runOnPhone(() => phone.linkSource.open(`roamleaf://${path}`));

    expect(await listVisits(database)).toEqual(visits);
  });
});

it('restores a removed widget with Undo', async () => {
  const { phone, database } = await renderApp({ seed });
  await runOnPhone(() => phone.linkSource.open('roamleaf://widgets'));
  await press('Edit Work · This week');

  await press('Remove widget');
  await screen.findByText('Your time, at a glance');
  await press('Undo');

  expect(await listWidgetConfigs(database)).toEqual([CONFIG]);
});

it('runs a shortcut from Settings', async () => {
  const { database } = await renderApp({ seed });
  await press('Settings');
  await press(/^Shortcuts/);

  await press('Run End current visit');

  expect(await screen.findByText('Visit ended')).toBeOnTheScreen();
  expect((await listVisits(database))[0].end).toBe(parseTime('20:00'));
});

it('asks where a visit began when a shortcut had no position', async () => {
  const { phone, database } = await renderApp({ seed });

  await runOnPhone(() => phone.commandQueue.enqueue('startVisit', parseTime('15:00')));
  await screen.findByText(/on Wednesday,? 14 January at 15:00/);
  const suggestion = await screen.findByLabelText('Office');
  await runOnPhone(() => fireEvent.press(suggestion));

  expect((await listVisits(database))[1]).toMatchObject({
    source: 'manual',
    start: parseTime('15:00'),
  });
});

it('lets Android’s launcher choose a widget', async () => {
  const phone = await createTestPhone({ time: '20:00' });
  const i18n = createI18n();
  const { database, widgets } = await createRuntime(phone, i18n).getServices();
  await seed(database);
  const onChoose = jest.fn(async () => {});
  render(
    <WidgetChooserRoot
      i18n={i18n}
      uiPlatform={phone.uiPlatform}
      loadSnapshot={widgets.loadSnapshot}
      onChoose={onChoose}
      onCancel={() => {}}
    />,
  );

  await press('Work · This week');

  expect(onChoose).toHaveBeenCalledWith('w1');
});
