import '@fontsource-variable/inter';
import '@infolektuell/noto-color-emoji/index.css';
import '../../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { createI18n } from '@/locales/create-i18n';
import { createRuntime, type Runtime } from '@/runtime/runtime';
import { App } from '../../App';
import type { FakeDependencies } from '../fakes/dependencies';
import { ControlPanel } from './ControlPanel';
import { createPreviewPhone } from './create-phone';
import { imitatePhone } from './phone-behavior';

declare global {
  interface Window {
    /** For end-to-end tests and the browser console. */
    preview: { phone: FakeDependencies; runtime: Runtime };
  }
}

imitatePhone();
const phone = await createPreviewPhone(new URLSearchParams(location.search));
const runtime = createRuntime(phone, createI18n());
window.preview = { phone, runtime };

createRoot(document.getElementById('phone')!).render(<App runtime={runtime} />);
createRoot(document.getElementById('panel')!).render(
  <ControlPanel phone={phone} runtime={runtime} />,
);
