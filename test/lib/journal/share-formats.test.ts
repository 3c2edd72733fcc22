import { createFileName, getImageSize } from '@/lib/journal/share-formats';

it.each([
  ['Fish & chips 🐟', 'Fish & chips 🐟.pdf'],
  ['../../Rome: <day 1>?', 'Rome day 1.pdf'],
  ['100% #fun\nagain', '100 fun again.pdf'],
  ['...', 'Untitled.pdf'],
])('names the file for the title %j', (title, expectedName) => {
  expect(createFileName(title, 'pdf', 'Untitled')).toBe(expectedName);
});

it('keeps the name for a title of 100 emoji within 255 bytes', () => {
  const name = createFileName('🐟'.repeat(100), 'image', 'Untitled');

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});

it('captures a short view at the full width', () => {
  expect(getImageSize({ width: 360, height: 1000 })).toEqual({ width: 1080, height: 3000 });
});

it('scales a tall view down to 4,096 pixels', () => {
  expect(getImageSize({ width: 360, height: 2048 })).toEqual({ width: 720, height: 4096 });
});

it('has no image size for a view whose text would be blurred', () => {
  expect(getImageSize({ width: 360, height: 3000 })).toBeNull();
});
