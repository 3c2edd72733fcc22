import { appendBlocks } from '@/db/repositories/travelogue-blocks';
import { createTravelogue } from '@/db/repositories/travelogues';
import { getPhotoDirectory } from '@/lib/journal/photo-paths';
import { createFakeJpeg } from '../../dev/fakes/journal';
import { TEST_DAY } from './samples';

/** Stores a travelogue about `TEST_DAY`, and returns its id. A string in `blocks` is a text block. */
export function addTravelogue(database, { blocks = [], ...fields } = {}) {
  return database.runTransaction(async transaction => {
    const travelogue = { title: 'London', from: TEST_DAY, to: TEST_DAY, ...fields };
    const id = await createTravelogue(transaction, travelogue, 0);
    const rows = blocks.map(block =>
      typeof block === 'string' ? { type: 'text', text: block } : block,
    );
    await appendBlocks(transaction, id, rows);
    return id;
  });
}

export function createSegment(marker, text) {
  const payload = [...Buffer.from(text, 'latin1')];
  return [0xff, marker, (payload.length + 2) >> 8, (payload.length + 2) & 0xff, ...payload];
}

/** An Exif segment whose GPS directory holds the latitude 51° 30' N. */
export const GPS_SEGMENT = createSegment(
  0xe1,
  'Exif\0\0' +
    Buffer.from(
      [
        '4d4d002a00000008', // TIFF header
        '0001' + '8825000400000001' + '0000001a' + '00000000', // IFD0: the GPS pointer
        '0002' + '00010002000000024e000000' + '000200050000000300000038' + '00000000', // GPS IFD
        '0000003300000001' + '0000001e00000001' + '0000000000000001', // 51/1, 30/1, 0/1
      ].join(''),
      'hex',
    ).toString('latin1'),
);

export function createGeotaggedJpeg() {
  return createFakeJpeg(400, 300, GPS_SEGMENT);
}

export function listPhotoNames({ fileSystem }) {
  return fileSystem.listNames(getPhotoDirectory(fileSystem));
}
