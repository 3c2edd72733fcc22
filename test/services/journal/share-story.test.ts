import { createFormatter } from '@/lib/format/formatter';
import { getPhotoPath } from '@/lib/journal/photo-paths';
import { buildStory } from '@/lib/journal/story';
import { createI18n } from '@/locales/create-i18n';
import { loadStorySource } from '@/services/journal/load-travelogue';
import { printStory, shareRenderedStory } from '@/services/journal/share-story';
import { addPlace, addVisit } from '../../support/history';
import { addTravelogue } from '../../support/journal';
import { createTestPhone, openTestDatabase } from '../../support/phone';

const { t } = createI18n();
const MARKUP = '"><script>alert(1)</script>';

let phone, database;
beforeEach(async () => {
  phone = await createTestPhone();
  database = await openTestDatabase(phone);
});

async function createStory(travelogue) {
  const id = await addTravelogue(database, travelogue);
  const source = await loadStorySource(database, phone.fileSystem, id);
  return buildStory(source, createFormatter(phone.getLocale(), t), t);
}

async function printTravelogue(travelogue, onProgress = () => {}) {
  await printStory(await createStory(travelogue), phone, t, onProgress);
  return phone.pdfPrinter.lastHtml;
}

async function createVisitBlock(placeFields, visitFields) {
  const visit = await addVisit(database, await addPlace(database, placeFields), {
    start: '09:00',
    end: '10:00',
    ...visitFields,
  });
  return { type: 'visit', visitId: visit.id };
}

async function createPhotoBlock(photoUri, text = '') {
  await phone.fileSystem.writeText(getPhotoPath(phone.fileSystem, photoUri), 'JPEG');
  return { type: 'photo', photoUri, text };
}

it('keeps markup in titles, stories, captions, places and cities as text', async () => {
  const blocks = [
    MARKUP,
    await createPhotoBlock('a.jpg', MARKUP),
    await createVisitBlock({ name: MARKUP, city: MARKUP }),
    await createVisitBlock({ eastM: 900, city: 'Dover' }, { start: '11:00', end: '12:00' }),
  ];

  const html = await printTravelogue({ title: MARKUP, blocks });

  expect(html).not.toContain('<script');
  expect(html).toContain('&#34;&#62;&#60;script&#62;alert(1)');
});

it('keeps emoji and line breaks', async () => {
  const text = 'Rain ☔️\nFamily 👨‍👩‍👧';

  expect(await printTravelogue({ blocks: [text] })).toContain(text);
});

it('shows no coordinates for unnamed places', async () => {
  const blocks = [
    await createVisitBlock({ name: null }),
    await createVisitBlock({ name: null, eastM: 900 }, { start: '11:00', end: '12:00' }),
  ];

  const html = await printTravelogue({ blocks });

  expect(html).toContain('Unnamed place');
  expect(html).not.toMatch(/51\.5|0\.1[12]\d/);
});

it('leaves out the note of a visit', async () => {
  const blocks = [await createVisitBlock({}, { note: 'Door code 4711' })];

  expect(await printTravelogue({ blocks })).not.toContain('Door code');
});

it('leaves out a deleted visit, and counts it as omitted', async () => {
  const story = await createStory({ blocks: [await createVisitBlock({}, { deleted: true })] });

  expect(story).toMatchObject({ items: [], omittedCount: 1 });
});

it('leaves out a photo whose file is missing, and counts it as omitted', async () => {
  const story = await createStory({ blocks: [{ type: 'photo', photoUri: 'missing.jpg' }] });

  expect(story).toMatchObject({ items: [], omittedCount: 1 });
});

it('puts a heading before the first visit of each day', async () => {
  const blocks = [
    await createVisitBlock({}, { start: '09:00', end: '10:00' }),
    await createVisitBlock({}, { start: '11:00', end: '12:00' }),
    await createVisitBlock({}, { start: '57:00', end: '58:00' }),
  ];

  const story = await createStory({ to: '2026-01-16', blocks });

  expect(story.items.map(item => item.heading?.ordinal)).toEqual(['Day 1', undefined, 'Day 3']);
});

it('embeds photos as data URIs', async () => {
  const html = await printTravelogue({ blocks: [await createPhotoBlock('a.jpg')] });

  expect(html).toContain(`src="data:image/jpeg;base64,${btoa('JPEG')}"`);
});

it('reports progress after each photo', async () => {
  const onProgress = jest.fn();
  const blocks = [await createPhotoBlock('a.jpg'), await createPhotoBlock('b.jpg')];

  await printTravelogue({ blocks }, onProgress);

  expect(onProgress.mock.calls).toEqual([[1 / 3], [2 / 3]]);
});

it('does not share an empty render', async () => {
  const file = { title: 'London', format: 'pdf', bytes: new Uint8Array() };

  await expect(shareRenderedStory(file, phone, t)).rejects.toThrow('empty');
});

it('keeps only the last shared file in the cache', async () => {
  const bytes = Uint8Array.of(1);
  await shareRenderedStory({ title: 'London', format: 'pdf', bytes }, phone, t);

  await shareRenderedStory({ title: 'Dover', format: 'image', bytes }, phone, t);

  expect([...phone.fileSystem.files.keys()]).toEqual(['/cache/travelogues/Dover.jpg']);
});
