import type { PreviewSetup } from './setup';

const STORAGE_KEY = 'previewCalendars';

/** Keeps the permission and the calendars across a reload, which would otherwise turn sync off. */
export async function setUpCalendar({ phone, scenario }: PreviewSetup): Promise<void> {
  if (scenario === 'empty') return;
  const { calendarSink } = phone;
  if (scenario === 'savedDemo') {
    Object.assign(calendarSink, JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  }
  addEventListener('pagehide', () => {
    const { isPermitted, calendars } = calendarSink;
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ isPermitted, calendars }));
  });
}
