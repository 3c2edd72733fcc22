import type { TFunction } from 'i18next';
import type { Formatter } from '@/lib/format/formatter';
import type { DayKey } from '@/lib/time/days';
import type { TimelineVisit } from '@/lib/timeline/types';
import { containsDay, countDays, formatDayRange, getDayOfSpan } from './day-range';
import { describeVisitBlock, getVisitName } from './describe-visit-block';
import { planRoute, type Route } from './route-sketch';
import type { Block, DayRange, PhotoBlock, TextBlock, TravelogueContent } from './types';

export interface StorySource extends TravelogueContent {
  /** Of all trips in the travelogue's days. */
  distanceM: number;
  missingPhotoUris: string[];
}

export interface DayHeading {
  /** Such as "Day 2". Null for a day outside the travelogue's range. */
  ordinal: string | null;
  date: string;
}

export interface StoryVisit {
  type: 'visit';
  id: string;
  /** Set on the first visit of each day. */
  heading: DayHeading | null;
  name: string;
  details: string;
  symbol: string;
  color: string;
  weather: TimelineVisit['weather'];
  temperature: string | null;
}

export type StoryItem = TextBlock | PhotoBlock | StoryVisit;

/** What a reader gets, in both the image and the PDF. Visit notes and tags are not part of it. */
export interface Story {
  id: string;
  title: string;
  dates: string;
  coverUri: string | null;
  totals: { value: string; label: string }[];
  route: Route | null;
  items: StoryItem[];
  /** The blocks that were left out because their visit or photo no longer exists. */
  omittedCount: number;
}

export function buildStory(source: StorySource, formatter: Formatter, t: TFunction): Story {
  const isMissing = (photoUri: string | null): boolean =>
    photoUri !== null && source.missingPhotoUris.includes(photoUri);
  const blocks = source.blocks.filter(block =>
    block.type === 'visit'
      ? block.visit !== null
      : block.type === 'text' || !isMissing(block.photoUri),
  );
  const places = blocks
    .flatMap(block => (block.type === 'visit' && block.visit ? [block.visit] : []))
    .sort((left, right) => left.start - right.start)
    .map(visit => visit.place);
  const counts = [
    ['days', countDays(source)],
    ['places', new Set(places.map(place => place.id)).size],
    ['photos', blocks.filter(block => block.type === 'photo').length],
  ] as const;
  const totals: Story['totals'] = counts
    .filter(([, count]) => count > 0)
    .map(([name, count]) => ({
      value: formatter.formatNumber(count),
      label: t(`journal.story.${name}`, { count }),
    }));
  if (source.distanceM > 0) {
    const value = formatter.formatDistance(source.distanceM);
    totals.push({ value, label: t('journal.story.travelled') });
  }

  return {
    id: source.id,
    title: source.title,
    dates: formatDayRange(source, formatter),
    coverUri: isMissing(source.coverUri) ? null : source.coverUri,
    totals,
    route: planRoute(places, t('common.unnamedPlace')),
    items: buildItems(blocks, source, formatter, t),
    omittedCount: source.blocks.length - blocks.length,
  };
}

/** The file names of the cover and of every photo, each once. */
export function listStoryPhotos({ coverUri, items }: Story): string[] {
  const photoUris = items.flatMap(item => (item.type === 'photo' ? [item.photoUri] : []));
  return [...new Set(coverUri === null ? photoUris : [coverUri, ...photoUris])];
}

function buildItems(
  blocks: Block[],
  range: DayRange,
  formatter: Formatter,
  t: TFunction,
): StoryItem[] {
  const buildHeading = (day: DayKey): DayHeading => ({
    ordinal: containsDay(range, day)
      ? t('journal.story.day', { number: countDays({ from: range.from, to: day }) })
      : null,
    date: formatter.formatDay(day, 'weekdayDayMonth'),
  });
  const items: StoryItem[] = [];
  let previousDay: DayKey | null = null;
  for (const block of blocks) {
    if (block.type !== 'visit') {
      const text = block.text.trim();
      if (block.type === 'photo' || text !== '') items.push({ ...block, text });
    } else if (block.visit !== null) {
      const { visit } = block;
      const day = getDayOfSpan(visit, range);
      items.push({
        type: 'visit',
        id: block.id,
        heading: day === previousDay ? null : buildHeading(day),
        name: getVisitName(visit, t),
        details: describeVisitBlock(visit, visit.place.city, formatter),
        symbol: visit.activity.symbol,
        color: visit.activity.color,
        weather: visit.weather,
        temperature: visit.weather && formatter.formatTemperature(visit.weather.tempC),
      });
      previousDay = day;
    }
  }
  return items;
}
