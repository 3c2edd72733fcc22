import type { Database } from '@/db/database';
import { appendBlocks, type NewBlock } from '@/db/repositories/travelogue-blocks';
import { createTravelogue, updateTravelogue } from '@/db/repositories/travelogues';
import { getDayInZone, addDays } from '@/lib/time/days';
import { loadVisitsInRange } from '@/services/journal/load-travelogue';
import { createPhotoStore, type PhotoAttacher } from '@/services/journal/photo-store';
import type { FakeDependencies } from '../fakes/dependencies';
import { JOURNEYS } from './itinerary';
import type { DemoPhotoName } from './photos';
import { DEMO_TIME_ZONE, type DemoPlace, PLACES } from './places';

type DemoBlock =
  { text: string } | { place: DemoPlace } | { photo: DemoPhotoName; caption: string };

interface DemoTravelogue {
  title: string;
  journey: keyof typeof JOURNEYS;
  cover: DemoPhotoName;
  /** A `place` stands for the first visit there that follows the previous visit block. */
  blocks: DemoBlock[];
}

const TRAVELOGUES: DemoTravelogue[] = [
  {
    title: 'A slow week in Portugal',
    journey: 'portugal',
    cover: 'douro',
    blocks: [
      { text: 'We had one plan: custard tarts first, and everything else if there was time.' },
      { place: PLACES.lisbonHotel },
      { place: PLACES.lisbonCafe },
      { photo: 'lisbon', caption: 'The 28, full as always' },
      { place: PLACES.belem },
      { photo: 'tower', caption: 'Belém, just before they closed the gate' },
      { place: PLACES.portoHotel },
      { place: PLACES.portoMarket },
      { place: PLACES.vineyard },
      {
        text: 'We took the early train along the river and got off one stop too soon. Best mistake of the trip. 🍇',
      },
    ],
  },
  {
    title: 'Tokyo to Kyoto by train',
    journey: 'japan',
    cover: 'fuji',
    blocks: [
      { text: 'Jet lag had us up at five, which turns out to be the right time to see Tokyo.' },
      { place: PLACES.tsukiji },
      { place: PLACES.shrine },
      { photo: 'torii', caption: 'The great gate at dusk' },
      { place: PLACES.kyotoInn },
      {
        text: 'Sit on the right for Fuji, everyone said. For eleven minutes nobody in the carriage spoke.',
      },
      { place: PLACES.bamboo },
      { photo: 'bamboo', caption: 'Arashiyama, before the crowds' },
      { place: PLACES.nishiki },
    ],
  },
];

/** Writes a travelogue for each journey of the demo history. */
export async function createDemoTravelogues(
  database: Database,
  phone: FakeDependencies,
  renderJpeg: (name: DemoPhotoName) => Promise<Uint8Array>,
): Promise<void> {
  const now = phone.clock.getTime();
  const photoStore = createPhotoStore(database, phone);
  const storePhoto = (name: DemoPhotoName, attachPhoto: PhotoAttacher): Promise<unknown> =>
    photoStore.storePhotos([{ readJpeg: () => renderJpeg(name) }], attachPhoto);

  for (const { title, journey, cover, blocks } of TRAVELOGUES) {
    const from = addDays(getDayInZone(now, DEMO_TIME_ZONE), -JOURNEYS[journey].daysAgo);
    const range = { from, to: addDays(from, JOURNEYS[journey].days.length - 1) };
    const id = await createTravelogue(database, { title, ...range }, now);
    const appendBlock = (block: NewBlock): Promise<void> => appendBlocks(database, id, [block]);
    await storePhoto(cover, (transaction, { photoUri }) =>
      updateTravelogue(transaction, id, { coverUri: photoUri }),
    );

    let laterVisits = await loadVisitsInRange(database, range);
    for (const block of blocks) {
      if ('text' in block) {
        await appendBlock({ type: 'text', text: block.text });
      } else if ('photo' in block) {
        await storePhoto(block.photo, (transaction, photo) =>
          appendBlocks(transaction, id, [{ type: 'photo', text: block.caption, ...photo }]),
        );
      } else {
        const visit = laterVisits.find(({ place }) => place.name === block.place.name);
        if (visit === undefined) throw new Error(`${journey} has no visit at ${block.place.name}`);
        await appendBlock({ type: 'visit', visitId: visit.id });
        laterVisits = laterVisits.filter(({ start }) => start > visit.start);
      }
    }
  }
}
