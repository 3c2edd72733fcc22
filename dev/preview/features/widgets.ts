import type { PreviewSetup } from './setup';

export async function setUpWidgets({ phone, parameters }: PreviewSetup): Promise<void> {
  // In a browser, React Navigation's linking would rewrite the address that configures the preview.
  phone.linkSource = null;
  if (parameters.get('homeScreen') === 'android') phone.homeScreen = 'android';
}
