import type { PreviewSetup } from './setup';

export async function setUpHealth(_setup: PreviewSetup): Promise<void> {}
