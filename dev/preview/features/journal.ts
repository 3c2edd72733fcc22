import type { PreviewSetup } from './setup';

export async function setUpJournal(_setup: PreviewSetup): Promise<void> {}
