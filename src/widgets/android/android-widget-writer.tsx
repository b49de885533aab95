import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import type { Timestamp } from '../../domain/time';
import type { WidgetSnapshot } from '../../domain/widget-snapshot';
import type { Clock, WidgetWriter } from '../../services';
import { darkColors, lightColors } from '../../theme/colors';
import { HomeView } from './HomeView';
import { readSnapshotFile, writeSnapshotFile } from './snapshot-file';

function renderThemes(snapshot: WidgetSnapshot | null, now: Timestamp, size: WidgetInfo) {
  return {
    light: <HomeView snapshot={snapshot} now={now} size={size} colors={lightColors} />,
    dark: <HomeView snapshot={snapshot} now={now} size={size} colors={darkColors} />,
  };
}

/** Redraws the widget when it is added or resized, and every 30 minutes, with the app closed too. */
export function registerAndroidWidgetTask(clock: Clock): void {
  registerWidgetTaskHandler(async ({ renderWidget, widgetInfo }) => {
    renderWidget(renderThemes(readSnapshotFile(), clock.getTime(), widgetInfo));
  });
}

export function createAndroidWidgetWriter(clock: Clock): WidgetWriter {
  return {
    async writeSnapshot(snapshot) {
      writeSnapshotFile(snapshot);
      await requestWidgetUpdate({
        widgetName: 'HomeWidget',
        renderWidget: (widgetInfo) => renderThemes(snapshot, clock.getTime(), widgetInfo),
      });
    },
  };
}
