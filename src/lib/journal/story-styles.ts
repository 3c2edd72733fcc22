import type { PageLayout } from '@/lib/interfaces/journal';
import { LIGHT_COLORS as COLORS } from '@/lib/theme/colors';

/** The style sheet of the PDF. Photos are at most 452 px tall, so that two fit an A4 page. */
export function createStoryStyles({ width, height, margin }: PageLayout): string {
  return `
@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  padding: 0 1px; color: ${COLORS.foreground}; font: 14px/1.45 -apple-system, Roboto, Inter, sans-serif;
  overflow-wrap: anywhere; word-wrap: break-word;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
.cover, .totals, .route, section, figure { page-break-inside: avoid; }
.cover { height: 400px; margin-bottom: 28px; overflow: hidden; border-radius: 20px; }
.cover > * { display: block; width: 100%; height: 100%; object-fit: cover; }
.eyebrow {
  display: block; color: ${COLORS.primary}; font-size: 12px; font-weight: 700;
  letter-spacing: 1.2px; text-transform: uppercase;
}
h1 { margin-top: 6px; font-size: 38px; line-height: 1.15; letter-spacing: -0.8px; }
h2 { padding: 20px 0 12px; font-size: 22px; line-height: 1.3; letter-spacing: -0.3px; }
b { font-weight: 700; }
.totals {
  display: flex; margin: 22px 0; padding: 14px 0; color: ${COLORS.mutedForeground};
  border: solid ${COLORS.border}; border-width: 1px 0;
}
.totals div { flex: 1; }
.totals b { display: block; color: ${COLORS.foreground}; font-size: 22px; line-height: 1.25; }
.route {
  display: flex; align-items: center; margin-bottom: 22px; padding: 14px 20px 14px 8px;
  background: ${COLORS.accent}; border-radius: 20px;
}
.route svg { flex: none; width: 66%; }
.route ol { flex: 1; min-width: 0; padding-left: 12px; list-style: none; }
.route li { display: flex; padding: 2px 0; }
.route b { flex: none; width: 22px; color: ${COLORS.primary}; }
.text {
  margin: 14px 0; font: 18px/1.6 Georgia, 'Noto Serif', serif; white-space: pre-wrap;
  orphans: 2; widows: 2;
}
figure { padding: 10px 0; text-align: center; }
figure img { display: block; max-width: 100%; max-height: 452px; margin: 0 auto; border-radius: 16px; }
figcaption { padding-top: 8px; color: ${COLORS.mutedForeground}; white-space: pre-wrap; }
figcaption:empty { display: none; }
section { padding: 4px 0; }
.visit {
  display: flex; align-items: center; padding: 10px 16px 10px 12px; font-size: 13px;
  color: ${COLORS.mutedForeground}; border: 1px solid ${COLORS.border}; border-radius: 16px;
}
.visit div { flex: 1; min-width: 0; padding: 0 12px; }
.visit b { display: block; color: ${COLORS.foreground}; font-size: 15px; }
.symbol { flex: none; width: 40px; font-size: 19px; line-height: 40px; text-align: center; border-radius: 50%; }
.weather { flex: none; }
footer {
  padding-top: 24px; color: ${COLORS.mutedForeground}; font-size: 12px; text-align: center;
  page-break-before: avoid;
}
`;
}
