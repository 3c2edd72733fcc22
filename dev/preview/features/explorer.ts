import type { PreviewSetup } from './setup';

export async function setUpExplorer(_setup: PreviewSetup): Promise<void> {}
