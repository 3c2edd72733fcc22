import type { PreviewSetup } from './setup';

export async function setUpWidgets(_setup: PreviewSetup): Promise<void> {}
