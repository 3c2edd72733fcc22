import { BrowserDateTimePicker } from '../pickers/BrowserDateTimePicker';
import type { PreviewSetup } from './setup';

export async function setUpEditing({ phone }: PreviewSetup): Promise<void> {
  phone.DateTimePicker = BrowserDateTimePicker;
}
