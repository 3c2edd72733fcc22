import { eq } from 'drizzle-orm';
import { listCommandsNeedingPlace } from '@/db/repositories/shortcut-commands';
import {
  deleteWidgetConfig,
  listWidgetConfigs,
  saveWidgetConfig,
} from '@/db/repositories/widget-configs';
import { activities } from '@/db/schema';
import { TREND_SCALES } from '@/lib/insights/trend-target';
import { STARTER_ACTIVITIES, TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import { createFormatter } from '@/lib/format/formatter';
import { DAY_MS, SECOND_MS } from '@/lib/time/durations';
import { createI18n } from '@/locales/create-i18n';
import { createRuntime } from '@/runtime/runtime';
import { loadTrend } from '@/services/insights/load-trend';
import { addPlace, addVisit } from '../support/history';
import { createTestPhone, flushPromises } from '../support/phone';
import { createCommute, parseTime } from '../support/samples';

const WORK = STARTER_ACTIVITIES.work;

/** Wednesday at `time`, with a widget for Work and the services running in the background. */
async function startWithWidget({ time = '20:00', timeZone, ...configFields } = {}) {
  const phone = await createTestPhone({ time, timeZone });
  const services = await createRuntime(phone, createI18n()).getServices();
  const { database, widgets } = services;
  const office = await addPlace(database, { name: 'Office' });
  const commit = async write => {
    await database.runTransaction(write);
    await flushPromises();
  };
  const saveWidget = fields =>
    commit(transaction =>
      saveWidgetConfig(transaction, {
        id: 'w1',
        metric: 'activity',
        targetId: WORK.id,
        range: 'week',
        ...fields,
      }),
    );
  widgets.startBackgroundWork();
  await saveWidget(configFields);
  return {
    ...services,
    phone,
    office,
    commit,
    saveWidget,
    host: phone.widgetHost,
    setTime: nextTime => phone.clock.setTime(parseTime(nextTime)),
    async addWork(start, end = null) {
      const visit = await addVisit(database, office, { start, end, activityId: WORK.id });
      await flushPromises();
      return visit;
    },
  };
}

describe('a widget', () => {
  it('shows the emoji, name, total and bars of its target', async () => {
    const { host, addWork } = await startWithWidget({ range: 'day' });

    await addWork(parseTime('09:00') - DAY_MS, parseTime('17:00') - DAY_MS);
    await addWork('09:00', '13:00');

    expect(host.getFace()).toMatchObject({
      symbol: '💼',
      title: 'Work',
      total: '4 h',
      caption: 'Today',
      detail: 'Yesterday 8 h',
    });
    expect(host.getFace().bars.map(bar => bar.height)).toEqual([0, 0, 0, 0, 0, 1, 0.5]);
  });

  it('counts the time at a place', async () => {
    const { host, office, addWork, saveWidget } = await startWithWidget();
    await addWork('09:00', '11:00');

    await saveWidget({ metric: 'place', targetId: office.id });

    expect(host.getFace()).toMatchObject({ title: 'Office', total: '2 h' });
  });

  it('counts the trips of a transport tag', async () => {
    const { host, phone, recorder } = await startWithWidget({
      metric: 'tag',
      targetId: TRANSPORT_TAGS.walking.id,
    });

    phone.locationSource.setAccess({ permission: 'always' });
    phone.locationSource.deliver(createCommute());
    await recorder.processQueue();
    await flushPromises();

    expect(host.getFace()).toMatchObject({ title: 'Walking', total: '33 min' });
  });

  it('keeps its own figures beside other widgets', async () => {
    const { host, addWork, saveWidget } = await startWithWidget();
    await addWork('09:00', '11:00');

    await saveWidget({ id: 'w2', targetId: STARTER_ACTIVITIES.food.id });

    expect([host.getFace('w1').total, host.getFace('w2').total]).toEqual(['2 h', '0 min']);
  });

  it('links to the matching trend', async () => {
    const { host } = await startWithWidget({ range: 'month' });

    expect(host.getFace().url).toBe(`roamleaf://trend/activity/${WORK.id}/month`);
  });

  it('says that a period has no time yet', async () => {
    const { host } = await startWithWidget();

    expect(host.getFace()).toMatchObject({ total: '0 min', caption: 'Nothing this week' });
  });

  it('asks for a new target when its target was deleted', async () => {
    const { host, commit } = await startWithWidget();

    await commit(transaction => transaction.delete(activities).where(eq(activities.id, WORK.id)));

    expect(host.getFace()).toMatchObject({
      total: null,
      caption: 'This activity was deleted. Tap to choose another.',
      url: 'roamleaf://widgets',
    });
  });

  it('does not show another configuration when its own was removed', async () => {
    const { host, commit, saveWidget } = await startWithWidget();
    await saveWidget({ id: 'w2' });

    await commit(transaction => deleteWidgetConfig(transaction, 'w1'));

    expect(host.getFace('w1')).toEqual(host.snapshot.unconfiguredFace);
  });
});

describe('while the app is not running', () => {
  it('rolls over at local midnight', async () => {
    const { host, addWork, setTime } = await startWithWidget({
      range: 'day',
      timeZone: 'America/New_York',
    });
    await addWork('14:00', '18:00');

    setTime('28:59');
    const faceBeforeMidnight = host.getFace();
    setTime('29:00');

    expect([faceBeforeMidnight.total, host.getFace().total]).toEqual(['4 h', '0 min']);
  });

  // Sunday 31 May: the next midnight ends a day, a week and a month.
  it.each(TREND_SCALES)('keeps the %s total of an open visit equal to the trend', async scale => {
    const hour = 137 * 24;
    const { host, database, phone, addWork, setTime } = await startWithWidget({
      range: scale,
      time: `${hour + 20}:10`,
    });
    const formatter = createFormatter(phone.getLocale(), createI18n().t);
    await addWork(`${hour + 9}:00`);

    for (const time of [
      `${hour + 20}:10`,
      `${hour + 22}:30`,
      `${hour + 26}:00`,
      `${hour + 60}:30`,
    ]) {
      setTime(time);
      const target = { metric: 'activity', id: WORK.id };
      const buckets = await loadTrend(database, {
        target,
        scale,
        now: parseTime(time),
        timeZone: 'Europe/London',
        firstWeekday: 1,
      });
      expect(host.getFace().total).toBe(formatter.formatDuration(buckets.at(-1).durationMs));
    }
  });

  it('shows no figures after the third midnight', async () => {
    const { host, addWork, setTime } = await startWithWidget();
    await addWork('09:00');

    setTime('72:00');

    expect(host.getFace()).toMatchObject({
      title: 'Work',
      total: null,
      caption: 'Open Roamleaf to bring this up to date.',
    });
  });
});

describe('publishing', () => {
  it('skips a commit that changes no figure, also while a visit is open', async () => {
    const { host, database, addWork, setTime } = await startWithWidget();
    await addWork('09:00');
    const { publishCount } = host;

    setTime('21:00');
    await addPlace(database, { eastM: 5000 });
    await flushPromises();

    expect(host.publishCount).toBe(publishCount);
  });

  it('publishes a burst of commits on screen once', async () => {
    const { host, phone, widgets, addWork } = await startWithWidget();
    widgets.startForegroundWork();
    const { publishCount } = host;

    await addWork('09:00', '10:00');
    await addWork('11:00', '12:00');
    phone.clock.advance(SECOND_MS);
    await flushPromises();

    expect([host.publishCount - publishCount, host.getFace().total]).toEqual([1, '2 h']);
  });

  it('makes a growing total exact when the user leaves the app', async () => {
    const { host, widgets, addWork, setTime } = await startWithWidget();
    await addWork('09:00');
    const leaveApp = widgets.startForegroundWork();

    setTime('20:17');
    leaveApp();
    await flushPromises();

    expect(host.getFace().total).toBe('11 h 17 min');
  });

  it('tries again after a failure', async () => {
    const { host, widgets, addWork } = await startWithWidget();
    jest.spyOn(host, 'publish').mockRejectedValueOnce(new Error('ENOSPC'));
    await addWork('09:00', '10:00');

    await widgets.runHeadlessWork();

    expect(host.getFace().total).toBe('1 h');
  });
});

describe('Today’s time by activity', () => {
  it('lists the activities, longest first', async () => {
    const { host, database, office, addWork } = await startWithWidget();
    await addVisit(database, office, {
      start: '08:00',
      end: '08:45',
      activityId: STARTER_ACTIVITIES.food.id,
    });

    await addWork('09:00');

    expect(host.getTodayAnswer()).toBe('Today until 20:00: Work 11 h, Food 45 min.');
  });

  it('does not report yesterday’s figures', async () => {
    const { host, addWork, setTime } = await startWithWidget();
    await addWork('09:00', '17:00');

    setTime('25:00');

    expect(host.getTodayAnswer()).toBe('No visits yet today.');
  });

  it('asks for the app once the figures have expired', async () => {
    const { host, setTime } = await startWithWidget();

    setTime('72:00');

    expect(host.getTodayAnswer()).toBe('Open Roamleaf to bring today up to date.');
  });
});

it('clears the configurations, the published figures and the commands', async () => {
  const { host, phone, database, recorder, widgets, addWork } = await startWithWidget();
  await addWork('09:00', '17:00');
  await recorder.runCommand({ id: 'a', action: 'startVisit', timestamp: parseTime('19:00') });
  await flushPromises();
  phone.commandQueue.commands.push({ id: 'b', action: 'endVisit', timestamp: parseTime('20:00') });

  await widgets.clear();

  expect(JSON.stringify(host.snapshot)).not.toContain('Work');
  expect([
    await listWidgetConfigs(database),
    await listCommandsNeedingPlace(database),
    phone.commandQueue.commands,
  ]).toEqual([[], [], []]);
});
