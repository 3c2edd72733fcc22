import type { TFunction } from 'i18next';
import type { PageLayout } from '@/lib/interfaces/journal';
import { LIGHT_COLORS, mixColors } from '@/lib/theme/colors';
import { drawArtwork } from './artwork';
import { drawRouteSketch, type Route } from './route-sketch';
import type { Story, StoryItem, StoryVisit } from './story';
import { createStoryStyles } from './story-styles';

/** Android prints in a WebView that has JavaScript and file access switched on. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** A self-contained page to print. `photoData` maps each photo's file name to base64 JPEG data. */
export function renderStoryHtml(
  story: Story,
  photoData: Map<string, string>,
  page: PageLayout,
  t: TFunction,
): string {
  const renderImage = (photoUri: string): string =>
    `<img alt="" src="data:image/jpeg;base64,${photoData.get(photoUri) ?? ''}">`;
  const renderItem = (item: StoryItem): string => {
    switch (item.type) {
      case 'text':
        return `<p class="text" dir="auto">${escapeHtml(item.text)}</p>`;
      case 'photo':
        return `<figure>${renderImage(item.photoUri)}<figcaption dir="auto">${escapeHtml(item.text)}</figcaption></figure>`;
      case 'visit':
        return renderVisit(item, t);
    }
  };
  const totals = story.totals.map(
    ({ value, label }) => `<div><b>${escapeHtml(value)}</b>${escapeHtml(label)}</div>`,
  );

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(story.title)}</title>
<style>${createStoryStyles(page)}</style>
</head>
<body>
<div class="cover">${story.coverUri === null ? drawArtwork(story.id, 'sky') : renderImage(story.coverUri)}</div>
<p class="eyebrow">${escapeHtml(story.dates)}</p>
<h1 dir="auto">${escapeHtml(story.title)}</h1>
<div class="totals">${totals.join('')}</div>
${story.route === null ? '' : renderRoute(story.route)}
${story.items.map(renderItem).join('\n')}
<footer>${escapeHtml(t('journal.story.credit'))}</footer>
</body>
</html>`;
}

function renderRoute(route: Route): string {
  const stops = route.stops.map(
    ({ name }, index) => `<li><b>${index + 1}</b>${escapeHtml(name)}</li>`,
  );
  return `<div class="route">${drawRouteSketch(route, LIGHT_COLORS)}<ol>${stops.join('')}</ol></div>`;
}

/** A day's heading shares an element with its first visit, so that no page ends with a heading. */
function renderVisit(visit: StoryVisit, t: TFunction): string {
  const { heading, weather } = visit;
  const ordinal = heading?.ordinal
    ? `<span class="eyebrow">${escapeHtml(heading.ordinal)}</span>`
    : '';
  const tint = mixColors(visit.color, LIGHT_COLORS.card, 0.2);
  const weatherText = weather
    ? `${t(`common.weather.${weather.condition}`)}, ${visit.temperature}`
    : '';
  return `<section>${heading ? `<h2>${ordinal}${escapeHtml(heading.date)}</h2>` : ''}
<div class="visit">
<span class="symbol" style="background: ${tint}">${escapeHtml(visit.symbol)}</span>
<div><b>${escapeHtml(visit.name)}</b>${escapeHtml(visit.details)}</div>
<span class="weather">${escapeHtml(weatherText)}</span>
</div></section>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}
