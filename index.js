import 'react-native-get-random-values';
import '@bacons/text-decoder/install';
import './global.css';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { registerLocationTask } from '@/adapters/location/location-source';
import { createPhoneDependencies } from '@/adapters/phone-dependencies';
import { registerAndroidWidgets } from '@/adapters/widgets/android-widgets';
import { createAppNotice } from '@/lib/widgets/faces';
import { createI18n } from '@/locales/create-i18n';
import { WidgetChooserRoot } from '@/navigation/WidgetChooserRoot';
import { runHeadlessWork } from '@/runtime/lifecycle';
import { createRuntime } from '@/runtime/runtime';
import { App } from './App';
import { name as appName } from './app.json';

const i18n = createI18n();
const runtime = createRuntime(createPhoneDependencies(i18n.t), i18n);

AppRegistry.registerComponent(appName, () => () => createElement(App, { runtime }));
registerLocationTask(async () => runHeadlessWork(await runtime.getServices()));
registerAndroidWidgets({
  loadSnapshot: async () => (await runtime.getServices()).widgets.loadSnapshot(),
  staleFace: createAppNotice('stale', i18n.t),
  Chooser: props =>
    createElement(WidgetChooserRoot, {
      ...props,
      i18n,
      uiPlatform: runtime.dependencies.uiPlatform,
    }),
});
