import type { TFunction } from 'i18next';
import BackgroundGeolocation, { type Config } from 'react-native-background-geolocation';
import { MAXIMUM_ACCURACY_M } from '@/lib/detection/thresholds';
import { LIGHT_COLORS } from '@/lib/theme/colors';

/** GPS runs only while the phone moves: stop detection stays on and there is no heartbeat. */
export function createLocationConfig(t: TFunction): Config {
  return {
    geolocation: {
      desiredAccuracy: BackgroundGeolocation.DesiredAccuracy.High,
      distanceFilter: 20,
      stopTimeout: 5,
      locationAuthorizationRequest: 'Always',
      disableLocationAuthorizationAlert: true,
      // The default policy drops fast trains, so the detector removes outliers itself.
      filter: {
        policy: BackgroundGeolocation.LocationFilterPolicy.Adjust,
        trackingAccuracyThreshold: MAXIMUM_ACCURACY_M,
      },
    },
    app: {
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      notification: {
        title: t('recording.notification.title'),
        text: t('recording.notification.text'),
        channelName: t('recording.notification.channelName'),
        smallIcon: 'drawable/ic_notification',
        color: LIGHT_COLORS.primary,
      },
      backgroundPermissionRationale: t('recording.rationale', { returnObjects: true }),
    },
    // The default retention is one day, which would lose samples that could not be saved.
    persistence: { persistMode: BackgroundGeolocation.PersistMode.Location, maxDaysToPersist: 30 },
    http: { autoSync: false },
    logger: { debug: false, logLevel: BackgroundGeolocation.LogLevel.Off },
  };
}
