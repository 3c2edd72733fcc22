import { listTrips } from '@/db/repositories/trips';
import { TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import { setTripTransport } from '@/services/editing/set-transport';
import { runEdit } from '../../support/day';
import { createTestRecorder } from '../../support/phone';
import { createCommute } from '../../support/samples';

const { walking, bus, train } = TRANSPORT_TAGS;
const listTransportIds = async database =>
  (await listTrips(database)).map(trip => trip.transportTagId);

async function recordCommute() {
  const { database, ingestSamples } = await createTestRecorder();
  await ingestSamples(createCommute());
  const [outbound, inbound] = await listTrips(database);
  return { database, outbound, inbound };
}

it('applies to a trip that is recorded later between the same places', async () => {
  const { database, ingestSamples } = await createTestRecorder();
  const samples = createCommute();
  const departureIndex = samples.findLastIndex(sample => sample.event === 'moving');
  await ingestSamples(samples.slice(0, departureIndex));

  await runEdit(database, setTripTransport, (await listTrips(database))[0].id, bus.id);
  await ingestSamples(samples.slice(departureIndex));

  expect(await listTransportIds(database)).toEqual([bus.id, bus.id]);
});

it('applies to a later stored trip in the other direction', async () => {
  const { database, outbound } = await recordCommute();

  await runEdit(database, setTripTransport, outbound.id, bus.id);

  expect(await listTransportIds(database)).toEqual([bus.id, bus.id]);
});

it('leaves earlier trips unchanged', async () => {
  const { database, inbound } = await recordCommute();

  await runEdit(database, setTripTransport, inbound.id, bus.id);

  expect(await listTransportIds(database)).toEqual([walking.id, bus.id]);
});

it('leaves a later trip that the user has set unchanged', async () => {
  const { database, outbound, inbound } = await recordCommute();
  await runEdit(database, setTripTransport, inbound.id, train.id);

  await runEdit(database, setTripTransport, outbound.id, bus.id);

  expect(await listTransportIds(database)).toEqual([bus.id, train.id]);
});
