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

/** The newest visits that have every one of `terms` in their place, city, note or tags. */
export async function searchVisits(
  database: Queryable,
  index: SearchIndex,
  terms: string[],
  limit: number,
): Promise<Page<TimelineVisit>> {
  if (terms.length === 0) return { items: [], hasMore: false };
  const conditions = terms.map(
    term => sql`(${visits.placeId} in ${selectMatchingIds(index.places, term)}
      or ${visits.id} in ${selectMatchingIds(index.notes, term)}
      or ${visits.id} in (select visit_id from visit_tags where tag_id in ${selectMatchingIds(index.tags, term)}))`,
  );
  return loadRecentVisits(database, and(...conditions), limit);
}

/** The ids travel as one JSON parameter, because their number has no limit. */
function selectMatchingIds(texts: FoldedTexts, term: string): SQL {
  const ids: string[] = [];
  texts.forEach((text, id) => {
    if (text.includes(term)) ids.push(id);
  });
  return sql`(select value from json_each(${JSON.stringify(ids)}))`;
}
