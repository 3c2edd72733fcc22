import { and, type SQL, sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { visits } from '@/db/schema';
import { foldText } from '@/lib/text/fold-text';
import type { TimelineVisit } from '@/lib/timeline/types';
import { loadRecentVisits, type Page } from './load-target-history';

/** Folded text by row id. */
type FoldedTexts = Map<string, string>;

/**
 * SQLite ignores neither accents nor non-ASCII case, so the searchable text is folded once in
 * JavaScript. A keystroke then costs one `includes` for each place, note and tag.
 */
export interface SearchIndex {
  places: FoldedTexts;
  notes: FoldedTexts;
  tags: FoldedTexts;
}

export async function loadSearchIndex(database: Queryable): Promise<SearchIndex> {
  const loadTexts = async (query: SQL): Promise<FoldedTexts> => {
    const rows = await database.values<[id: string, text: string]>(query);
    return new Map(rows.map(row => [row[0], foldText(row[1])]));
  };
  return {
    places: await loadTexts(
      sql`select id, coalesce(name, '') || ' ' || coalesce(city, '') from places`,
    ),
    notes: await loadTexts(sql`select id, note from visits where note <> '' and deleted = 0`),
    tags: await loadTexts(sql`select id, name from tags`),
  };
}

/** The ids of the rows whose text contains one term. */
type TermMatches = Record<keyof SearchIndex, string[]>;

/** From this many matches on, reading visits newest first fills a page sooner than sorting them all. */
const COMMON_TERM_MATCH_COUNT = 500;

/** The newest visits that have every one of `terms` in their place, city, note or tags. */
export async function searchVisits(
  database: Queryable,
  index: SearchIndex,
  terms: string[],
  limit: number,
): Promise<Page<TimelineVisit>> {
  if (terms.length === 0) return { items: [], hasMore: false };
  const conditions = terms
    .map(term => ({
      places: findMatchingIds(index.places, term),
      notes: findMatchingIds(index.notes, term),
      tags: findMatchingIds(index.tags, term),
    }))
    .sort((left, right) => countMatches(left) - countMatches(right))
    .map(isMatchingVisit);
  return loadRecentVisits(database, and(...conditions), limit);
}

function findMatchingIds(texts: FoldedTexts, term: string): string[] {
  const ids: string[] = [];
  texts.forEach((text, id) => {
    if (text.includes(term)) ids.push(id);
  });
  return ids;
}

function countMatches({ places, notes, tags }: TermMatches): number {
  return places.length + notes.length + tags.length;
}

function isMatchingVisit(matches: TermMatches): SQL {
  const condition = sql`(${visits.placeId} in ${selectIds(matches.places)}
    or ${visits.id} in ${selectIds(matches.notes)}
    or ${visits.id} in (select visit_id from visit_tags where tag_id in ${selectIds(matches.tags)}))`;
  // The unary plus keeps SQLite on the time index.
  return countMatches(matches) < COMMON_TERM_MATCH_COUNT ? condition : sql`+${condition}`;
}

/** The ids are one JSON parameter, because their number has no limit. */
function selectIds(ids: string[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(ids)}))`;
}
