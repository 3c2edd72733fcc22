import { z } from 'zod';
import { TREND_SCALES, type TrendScale, type TrendTarget } from '@/lib/insights/trend-target';

export const LINK_PREFIX = 'roamleaf://';
export const WIDGETS_LINK = `${LINK_PREFIX}widgets`;

export type LinkedRoute =
  | { name: 'Widgets' | 'TodaySummary' }
  | { name: 'Trend'; params: { target: TrendTarget; scale: TrendScale } };

const trendSegmentsSchema = z.tuple([
  z.literal('trend'),
  z.enum(['activity', 'place', 'tag']),
  z.string().regex(/^[\w-]{1,64}$/),
  z.enum(TREND_SCALES),
]);

export function createTrendLink({ metric, id }: TrendTarget, scale: TrendScale): string {
  return `${LINK_PREFIX}trend/${metric}/${id}/${scale}`;
}

/** Any app or web page can send a link, so only screens that change nothing on opening have one. */
export function parseLinkPath(path: string): LinkedRoute | null {
  const segments = path.split('/').filter(segment => segment !== '');
  if (segments.join('/') === 'widgets') return { name: 'Widgets' };
  if (segments.join('/') === 'today') return { name: 'TodaySummary' };
  const trend = trendSegmentsSchema.safeParse(segments);
  if (!trend.success) return null;
  const [, metric, id, scale] = trend.data;
  return { name: 'Trend', params: { target: { metric, id }, scale } };
}
