import { readJpegAspectRatio, stripJpegMetadata } from '@/lib/journal/jpeg';
import { createFakeJpeg } from '../../../dev/fakes/journal';
import { createGeotaggedJpeg, createSegment, GPS_SEGMENT } from '../../support/journal';

it.each([
  ['Exif GPS data', GPS_SEGMENT],
  ['XMP', createSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0<exif:GPSLatitude>51,30N')],
  ['IPTC', createSegment(0xed, 'Photoshop 3.0\0London')],
  ['a comment', createSegment(0xfe, 'Taken at home')],
  ['Exif after a fill byte', [0xff, ...GPS_SEGMENT]],
])('removes %s and nothing else', (_name, metadata) => {
  expect(stripJpegMetadata(createFakeJpeg(400, 300, metadata))).toEqual(createFakeJpeg(400, 300));
});

it('keeps the colour profile', () => {
  const jpeg = createFakeJpeg(400, 300, createSegment(0xe2, 'ICC_PROFILE\0'));

  expect(stripJpegMetadata(jpeg)).toEqual(jpeg);
});

it('rejects a file that is not a JPEG', () => {
  expect(() => stripJpegMetadata(Buffer.from('\x89PNG'))).toThrow('start-of-image');
});

it('rejects a JPEG that ends inside a segment', () => {
  expect(() => stripJpegMetadata(createGeotaggedJpeg().slice(0, 20))).toThrow('no marker');
});

it('reads the aspect ratio from the frame header', () => {
  expect(readJpegAspectRatio(createFakeJpeg(1200, 1600, GPS_SEGMENT))).toBe(0.75);
});
