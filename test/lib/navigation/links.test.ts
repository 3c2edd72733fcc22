import { createTrendLink, LINK_PREFIX, parseLinkPath } from '@/lib/navigation/links';

it('parses the link of a trend', () => {
  const target = { metric: 'tag', id: '0190-ab' };

  const route = parseLinkPath(createTrendLink(target, 'year').slice(LINK_PREFIX.length));

  expect(route).toEqual({ name: 'Trend', params: { target, scale: 'year' } });
});

it.each([
  '',
  'startVisit',
  'today?action=endVisit',
  'BundleImport?path=a.zip',
  'trend/visit/1/day',
  'trend/tag/1/decade',
  'trend/tag/a b/day',
  'trend/tag/1/day/more',
])('ignores the path %j', path => expect(parseLinkPath(path)).toBeNull());
