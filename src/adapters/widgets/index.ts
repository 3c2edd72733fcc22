import { Platform } from 'react-native';
import type { WidgetsDependencies } from '@/lib/interfaces/widgets';
import NativeRoamleafSystem from '../specs/NativeRoamleafSystem';
import { androidWidgetHost } from './android-widgets';
import { createCommandQueue } from './command-queue';
import { createIosWidgetHost } from './ios-widget-host';
import { androidLinkSource, createIosLinkSource } from './link-sources';

export function createWidgetsAdapters(): WidgetsDependencies {
  const commandQueue = createCommandQueue(NativeRoamleafSystem);
  return Platform.OS === 'ios'
    ? {
        homeScreen: 'ios',
        commandQueue,
        widgetHost: createIosWidgetHost(NativeRoamleafSystem),
        linkSource: createIosLinkSource(NativeRoamleafSystem),
      }
    : {
        homeScreen: 'android',
        commandQueue,
        widgetHost: androidWidgetHost,
        linkSource: androidLinkSource,
      };
}
