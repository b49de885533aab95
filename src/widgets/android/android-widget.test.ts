import { File, Paths } from 'expo-file-system';
import { AppRegistry, NativeModules } from 'react-native';
import { CONNECTED_SNAPSHOTS, SYNCED_AT } from '../../../test/builders/widget-snapshots';
import { MINUTE_MS } from '../../domain/time';
import { darkColors, lightColors } from '../../theme/colors';

const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async () => [{ widgetId: 1, width: 160, height: 180 }],
};
// The library reads its native module on load, so it must load after the shim is in place.
const { createAndroidWidgetWriter, registerAndroidWidgetTask } =
  jest.requireActual('./android-widget-writer');

const SMALL = { width: 160, height: 180 };
const WIDE = { width: 340, height: 180 };
const SHORT = { width: 160, height: 110 };
const snapshotFile = new File(Paths.document, 'widget-snapshot.json');

const listNodes = (node) => [node, ...node.children.flatMap(listNodes)];
const readText = ({ light }) =>
  listNodes(light)
    .flatMap(({ props }) => props.text ?? [])
    .join(' | ');

async function writeSnapshot(snapshot) {
  await createAndroidWidgetWriter({ getTime: () => SYNCED_AT }).writeSnapshot(snapshot);
  return drawWidgetById.mock.lastCall[0];
}

/** Runs the task that Android starts while the app is closed. */
async function runHeadlessTask(size = SMALL, time = SYNCED_AT) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerAndroidWidgetTask({ getTime: () => time });
  const [, getTask] = registerTask.mock.lastCall;
  drawWidgetById.mockClear();
  await getTask()({ widgetAction: 'WIDGET_UPDATE', widgetId: 1, ...size });
  return drawWidgetById.mock.lastCall[0];
}

beforeEach(() => {
  drawWidgetById.mockClear();
  if (snapshotFile.exists) snapshotFile.delete();
});

test('draws the figures and their age on a write', async () => {
  expect(readText(await writeSnapshot(CONNECTED_SNAPSHOTS.filled))).toBe(
    'Free to trade | £1,250 | Account: 12.5% to call | FTSE 100 alone: | 15.0% to close-out | As of Mon 14:30',
  );
});

test('gives the distance its own column when wide', async () => {
  await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
  expect(readText(await runHeadlessTask(WIDE))).toContain('All markets, to margin call | 12.5%');
});

test('keeps the distance and the age when short', async () => {
  await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
  expect(readText(await runHeadlessTask(SHORT))).toBe(
    'Free to trade | £1,250 | Account: 12.5% to call | As of Mon 14:30',
  );
});

test('turns stale at the first redraw after 15 minutes', async () => {
  await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
  const trees = await runHeadlessTask(SMALL, SYNCED_AT + 15 * MINUTE_MS);
  expect(readText(trees)).toContain('Out of date · 11 Jan 14:30');
});

test('asks to open the app before the first snapshot', async () => {
  expect(readText(await runHeadlessTask())).toBe('Position Tracker | Open the app');
});

test.each(['{"isConnected":tr', '{"isConnected":true}'])(
  'asks to open the app when the stored snapshot is %s',
  async (text) => {
    snapshotFile.create();
    snapshotFile.write(text);
    expect(readText(await runHeadlessTask())).toBe('Position Tracker | Open the app');
  },
);

test('draws no figures after a disconnect', async () => {
  await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
  const trees = await writeSnapshot({ isConnected: false });
  expect(readText(trees)).toBe('Not connected | Tap to connect to IG');
});

test('asks to open the app while a connection has no figures', async () => {
  await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
  expect(readText(await writeSnapshot(null))).toBe('Position Tracker | Open the app');
});

test('stores no figures after a disconnect', async () => {
  await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
  await writeSnapshot({ isConnected: false });
  expect(snapshotFile.textSync()).toBe('{"isConnected":false}');
});

test('draws a light and a dark variant', async () => {
  const { light, dark } = await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual([
    lightColors.surface,
    darkColors.surface,
  ]);
});

test('speaks its figures, which are otherwise only pixels', async () => {
  const { light } = await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
  expect(light.props.accessibilityLabel).toBe(
    'Free to trade £1,250. If all markets go against you, a margin call is 12.5% away. FTSE 100 alone: 15.0% to close-out. As of Mon 14:30',
  );
});

describe.each(Object.entries({ ...CONNECTED_SNAPSHOTS, disconnected: { isConnected: false } }))(
  'in the %s state',
  (_state, snapshot) => {
    test('redraws the same trees from the stored snapshot', async () => {
      const writtenTrees = await writeSnapshot(snapshot);
      expect(await runHeadlessTask()).toEqual(writtenTrees);
    });

    test('opens the app on a tap', async () => {
      expect((await writeSnapshot(snapshot)).light.props.clickAction).toBe('OPEN_APP');
    });

    test.each([SMALL, WIDE, SHORT])('needs no content provider at %j', async (size) => {
      await writeSnapshot(snapshot);
      const types = listNodes((await runHeadlessTask(size)).light).map(({ type }) => type);
      expect(new Set(types)).toEqual(new Set(['LinearLayoutWidget', 'TextWidget']));
    });
  },
);
