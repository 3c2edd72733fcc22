import type { PreviewSetup } from './setup';

export async function setUpEditing(_setup: PreviewSetup): Promise<void> {}
