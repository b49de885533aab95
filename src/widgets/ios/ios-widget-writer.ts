import { getWidgetAge } from '../../domain/widget-snapshot';
import type { Clock, WidgetWriter } from '../../services';
import { darkColors, lightColors } from '../../theme/colors';
import { homeWidget } from './HomeWidget';
import { lockScreenWidget } from './LockScreenWidget';

const palettes = { light: lightColors, dark: darkColors };

export function createIosWidgetWriter(clock: Clock): WidgetWriter {
  return {
    async writeSnapshot(snapshot) {
      if (!snapshot) {
        homeWidget.updateSnapshot({});
        lockScreenWidget.updateSnapshot({});
        return;
      }
      if (!snapshot.isConnected) {
        homeWidget.updateSnapshot({ palettes });
        lockScreenWidget.updateSnapshot({ isConnected: false });
        return;
      }
      const { funds, risk, staleAt } = snapshot;
      const now = clock.getTime();
      // A widget never runs the app's code, so its stale state is scheduled in advance.
      const entries = (now < staleAt ? [now, staleAt] : [now]).map((time) => ({
        date: new Date(time),
        age: getWidgetAge(snapshot, time),
      }));
      homeWidget.updateTimeline(
        entries.map(({ date, age }) => ({
          date,
          props: { palettes, account: { funds, risk, age } },
        })),
      );
      lockScreenWidget.updateTimeline(
        entries.map(({ date, age }) => ({
          date,
          props: { isConnected: true, account: { risk, age } },
        })),
      );
    },
  };
}
