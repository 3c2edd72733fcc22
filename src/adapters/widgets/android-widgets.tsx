import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { ComponentType } from 'react';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { WidgetChooserProps, WidgetHost } from '@/lib/interfaces/widgets';
import { getWidgetFace, type WidgetFace, type WidgetSnapshot } from '@/lib/widgets/snapshot';
import { renderWidgetFace } from './android-layout';

/** The class name of the provider in the manifest. */
const WIDGET_NAME = 'TrendWidget';

/** Maps the launcher's id of each placed widget to the id of its `WidgetConfig`. */
const assignments = createAsyncStorage('widget-assignments');

export const androidWidgetHost: WidgetHost = {
  publish: snapshot =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: widgetInfo => renderPlacedWidget(snapshot, widgetInfo),
    }),
};

interface AndroidWidgetOptions {
  /** Returns figures that are current. */
  loadSnapshot(): Promise<WidgetSnapshot>;
  /** Shown when the figures cannot be loaded. */
  staleFace: WidgetFace;
  Chooser: ComponentType<WidgetChooserProps>;
}

/** Handles the launcher's periodic updates, and its screen for choosing what a widget shows. */
export function registerAndroidWidgets({
  loadSnapshot,
  staleFace,
  Chooser,
}: AndroidWidgetOptions): void {
  const renderCurrentWidget = (widgetInfo: WidgetInfo): Promise<WidgetRepresentation> =>
    loadSnapshot().then(
      snapshot => renderPlacedWidget(snapshot, widgetInfo),
      () => renderWidgetFace(staleFace, widgetInfo),
    );

  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') await assignments.removeItem(`${widgetInfo.widgetId}`);
    else renderWidget(await renderCurrentWidget(widgetInfo));
  });

  registerWidgetConfigurationScreen(({ widgetInfo, renderWidget, setResult }) => (
    <Chooser
      loadSnapshot={loadSnapshot}
      onCancel={() => setResult('cancel')}
      onChoose={async configId => {
        if (configId !== null) await assignments.setItem(`${widgetInfo.widgetId}`, configId);
        renderWidget(await renderCurrentWidget(widgetInfo));
        setResult('ok');
      }}
    />
  ));
}

async function renderPlacedWidget(
  snapshot: WidgetSnapshot,
  widgetInfo: WidgetInfo,
): Promise<WidgetRepresentation> {
  const configId = await assignments.getItem(`${widgetInfo.widgetId}`);
  return renderWidgetFace(getWidgetFace(snapshot, configId, snapshot.createdAt), widgetInfo);
}
