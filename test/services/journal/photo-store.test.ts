import { appendBlocks, deleteBlock, listBlockRows } from '@/db/repositories/travelogue-blocks';
import { deleteTravelogue, updateTravelogue } from '@/db/repositories/travelogues';
import { getPhotoPath } from '@/lib/journal/photo-paths';
import { CLEAN_UP_DELAY_MS, createPhotoStore } from '@/services/journal/photo-store';
import { createFakeJpeg } from '../../../dev/fakes/journal';
import { addTravelogue, createGeotaggedJpeg, listPhotoNames } from '../../support/journal';
import { createTestPhone, flushPromises, openTestDatabase } from '../../support/phone';

async function createTestStore() {
  const phone = await createTestPhone();
  const database = await openTestDatabase(phone);
  const travelogueId = await addTravelogue(database);
  const store = createPhotoStore(database, phone);
  const attachBlock = (transaction, photo) =>
    appendBlocks(transaction, travelogueId, [{ type: 'photo', ...photo }]);
  return {
    ...store,
    phone,
    database,
    travelogueId,
    listBlocks: () => listBlockRows(database, travelogueId),
    addPhotos: (jpegs, attachPhoto = attachBlock) =>
      store.storePhotos(
        jpegs.map(jpeg => ({ readJpeg: async () => jpeg })),
        attachPhoto,
      ),
    async advanceClock(durationMs) {
      phone.clock.advance(durationMs);
      await flushPromises();
    },
  };
}

it('stores a JPEG without its GPS metadata', async () => {
  const { phone, addPhotos, listBlocks } = await createTestStore();

  await addPhotos([createGeotaggedJpeg()]);

  const [{ photoUri }] = await listBlocks();
  const storedBytes = await phone.fileSystem.readBytes(getPhotoPath(phone.fileSystem, photoUri));
  expect(storedBytes).toEqual(createFakeJpeg(400, 300));
});

it('puts only the file name in the database', async () => {
  const { addPhotos, listBlocks } = await createTestStore();

  await addPhotos([createGeotaggedJpeg()]);

  expect((await listBlocks())[0].photoUri).toMatch(/^[\da-f-]+\.jpg$/);
});

it('stores the other photos when one cannot be read', async () => {
  const { addPhotos } = await createTestStore();

  const result = await addPhotos([new Uint8Array(4), createGeotaggedJpeg()]);

  expect(result).toEqual({ storedCount: 1, failedCount: 1 });
});

it('adds no block when the file cannot be written', async () => {
  const { phone, addPhotos, listBlocks } = await createTestStore();
  phone.fileSystem.writeBytes = () => Promise.reject(new Error('ENOSPC'));

  await addPhotos([createGeotaggedJpeg()]);

  expect(await listBlocks()).toEqual([]);
});

it('deletes the photos of a deleted travelogue', async () => {
  const store = await createTestStore();
  await store.addPhotos([createGeotaggedJpeg()]);

  store.scheduleCleanUp();
  await deleteTravelogue(store.database, store.travelogueId);
  await store.advanceClock(CLEAN_UP_DELAY_MS);

  expect(await listPhotoNames(store.phone)).toEqual([]);
});

it('keeps the photo of a removed block while it is the cover', async () => {
  const store = await createTestStore();
  await store.addPhotos([createGeotaggedJpeg()]);
  const [block] = await store.listBlocks();
  await updateTravelogue(store.database, store.travelogueId, { coverUri: block.photoUri });

  store.scheduleCleanUp();
  await deleteBlock(store.database, block.id);
  await store.advanceClock(CLEAN_UP_DELAY_MS);

  expect(await listPhotoNames(store.phone)).toEqual([block.photoUri]);
});

it('postpones a pending clean-up, so that a removal can still be undone', async () => {
  const store = await createTestStore();
  await store.addPhotos([createGeotaggedJpeg()]);
  const [block] = await store.listBlocks();
  store.scheduleCleanUp();
  await store.advanceClock(CLEAN_UP_DELAY_MS - 1);

  store.scheduleCleanUp();
  await deleteBlock(store.database, block.id);
  await store.advanceClock(CLEAN_UP_DELAY_MS - 1);

  expect(await listPhotoNames(store.phone)).toEqual([block.photoUri]);
});

it('keeps a photo whose row is not committed yet when the clean-up falls due', async () => {
  const store = await createTestStore();
  store.scheduleCleanUp();

  await store.addPhotos([createGeotaggedJpeg()], async (transaction, { photoUri }) => {
    await store.advanceClock(CLEAN_UP_DELAY_MS);
    await updateTravelogue(transaction, store.travelogueId, { coverUri: photoUri });
  });
  await flushPromises();

  expect(await listPhotoNames(store.phone)).toHaveLength(1);
});
