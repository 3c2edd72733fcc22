import type { PreviewSetup } from './setup';

export async function setUpStorage(_setup: PreviewSetup): Promise<void> {}
