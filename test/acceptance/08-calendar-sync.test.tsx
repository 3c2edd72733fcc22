import { MINUTE_MS } from '@/lib/time/durations';
import { FAKE_ADDRESS } from '../../dev/fakes/lookups';
import { press, renderApp, runOnPhone } from '../support/app';
import { createCoordinate, parseTime } from '../support/samples';

it('adds an event when a visit closes, and removes it when the visit is deleted', async () => {
  const { phone } = await renderApp({ time: '09:00', permission: 'always' });
  await press('Settings');
  await press('Calendar sync', 'switch');
  await press(/^Personal/, 'checkbox');
  await press('Back');

  await runOnPhone(() => phone.locationSource.stay(10 * MINUTE_MS));
  await runOnPhone(() => phone.locationSource.moveTo(createCoordinate(500), 1.4));
  expect(phone.calendarSink.events).toMatchObject([
    { calendarId: 'personal', title: `📍 ${FAKE_ADDRESS.name}`, start: parseTime('09:00') },
  ]);

  await press(/, 09:00 to 09:(09|10), 10 min$/);
  await press('Delete');
  expect(phone.calendarSink.events).toEqual([]);
});
