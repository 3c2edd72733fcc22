import type { PreviewSetup } from './setup';

export async function setUpCalendar(_setup: PreviewSetup): Promise<void> {}
