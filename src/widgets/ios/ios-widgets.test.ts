import { CONNECTED_SNAPSHOTS, SYNCED_AT } from '../../../test/builders/widget-snapshots';
import { listNodes, listStrings, listTexts, loadLayout } from '../../../test/widgets/ios-runtime';
import { MINUTE_MS } from '../../domain/time';
import { darkColors } from '../../theme/colors';
import { homeWidget } from './HomeWidget';
import { createIosWidgetWriter } from './ios-widget-writer';
import { lockScreenWidget } from './LockScreenWidget';

jest.mock('expo-widgets', () => ({
  createWidget: () => ({
    timeline: [],
    updateTimeline(entries) {
      this.timeline = entries;
    },
    updateSnapshot(props) {
      this.timeline = [{ date: new Date(0), props }];
    },
  }),
}));

const HOME_FAMILIES = ['systemSmall', 'systemMedium'];
const LOCK_SCREEN_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];
const FAMILIES = [...HOME_FAMILIES, ...LOCK_SCREEN_FAMILIES];
/** The widget extension draws nothing for a type that its renderer does not list. */
const DRAWN_TYPES = [
  'TextView',
  'HStackView',
  'VStackView',
  'ZStackView',
  'SpacerView',
  'CapsuleView',
  'GaugeView',
];
const STALE_TIME = SYNCED_AT + 15 * MINUTE_MS;
const AMOUNT_PATTERN = /£|\d,\d{3}/;

const homeLayout = loadLayout('src/widgets/ios/HomeWidget.tsx');
const lockScreenLayout = loadLayout('src/widgets/ios/LockScreenWidget.tsx');

function writeSnapshot(snapshot, time = SYNCED_AT) {
  return createIosWidgetWriter({ getTime: () => time }).writeSnapshot(snapshot);
}

/** Renders the timeline entry that the system shows at `time`. */
function renderWidget(widgetFamily, time = SYNCED_AT, colorScheme = 'light') {
  const [widget, layout] = HOME_FAMILIES.includes(widgetFamily)
    ? [homeWidget, homeLayout]
    : [lockScreenWidget, lockScreenLayout];
  const entry = widget.timeline.findLast(({ date }) => date.getTime() <= time);
  return layout.render(entry?.props ?? {}, { widgetFamily, colorScheme });
}

const readText = (family, time) => listTexts(renderWidget(family, time)).join(' | ');
const findAmounts = (value) => listStrings(value).filter((text) => AMOUNT_PATTERN.test(text));
const findUndrawnNodes = (tree) =>
  listNodes(tree).filter(({ type }) => !DRAWN_TYPES.includes(type));

beforeEach(() => {
  homeWidget.timeline = [];
  lockScreenWidget.timeline = [];
});

test.each([
  ['home', homeLayout],
  ['lock-screen', lockScreenLayout],
])('the %s layout refers only to names that the runtime defines', (_name, layout) => {
  expect(layout.findUnboundNames()).toEqual([]);
});

test.each([
  [
    'systemSmall',
    'Free to trade | £1,250 | Account: 12.5% to call | FTSE 100 alone: | 15.0% to close-out | As of Mon 14:30',
  ],
  [
    'systemMedium',
    'Free to trade | £1,250 | All markets, to margin call | 12.5% | Closest position | As of Mon 14:30 | FTSE 100 alone | : 15.0% to close-out',
  ],
  ['accessoryCircular', '12.5% | 14:30'],
  [
    'accessoryRectangular',
    'Account: 12.5% to call | FTSE 100 alone: | 15.0% to close-out | As of Mon 14:30',
  ],
  ['accessoryInline', '12.5% to call · 14:30'],
])('%s shows the figures and their age', async (family, expectedText) => {
  await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
  expect(readText(family)).toBe(expectedText);
});

describe.each(FAMILIES)('%s', (family) => {
  test('asks to open the app before the first snapshot', () => {
    expect(readText(family)).toContain('Open the app');
  });

  test('asks to open the app while a connection has no figures', async () => {
    await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
    await writeSnapshot(null);
    expect(readText(family, STALE_TIME)).toMatch(/^(Position Tracker \| )?Open the app\D*$/);
  });

  test('drops every figure on disconnect', async () => {
    await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
    await writeSnapshot({ isConnected: false });
    expect(readText(family, STALE_TIME)).toMatch(/^Not connected\D*$/);
  });

  test('turns stale after 15 minutes without another write', async () => {
    await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
    expect(readText(family, STALE_TIME)).toMatch(/(Out of date|Old).*11 Jan/);
  });

  test('is stale at once when old figures are written again', async () => {
    await writeSnapshot(CONNECTED_SNAPSHOTS.filled, STALE_TIME + MINUTE_MS);
    expect(readText(family, STALE_TIME + MINUTE_MS)).toMatch(/Out of date|Old/);
  });

  test.each([
    ['demo', /Demo/],
    ['marginCall', /[Mm]argin call \||^Margin call|^Call/],
    ['closeOut', /[Aa]t close-out|^Close-out/],
    ['noPositions', /[Nn]o positions|^–/],
    ['estimated', /≈12\.5%/],
    ['unknown', /[Rr]isk unknown|^\?/],
  ])('names the %s state', async (state, expectedPattern) => {
    await writeSnapshot(CONNECTED_SNAPSHOTS[state]);
    expect(readText(family)).toMatch(expectedPattern);
  });

  test('uses only drawn node types in every state', async () => {
    const trees = [renderWidget(family)];
    for (const snapshot of [{ isConnected: false }, ...Object.values(CONNECTED_SNAPSHOTS)]) {
      await writeSnapshot(snapshot);
      trees.push(renderWidget(family), renderWidget(family, STALE_TIME, 'dark'));
    }
    expect(trees.flatMap(findUndrawnNodes)).toEqual([]);
  });
});

describe.each(Object.entries(CONNECTED_SNAPSHOTS))(
  'amounts in the %s state',
  (_state, snapshot) => {
    beforeEach(() => writeSnapshot(snapshot));

    test('are absent from the stored lock-screen timeline', () => {
      expect(findAmounts(lockScreenWidget.timeline)).toEqual([]);
    });

    test.each(LOCK_SCREEN_FAMILIES)(
      'are absent from %s even if its props hold them',
      (widgetFamily) => {
        const tree = lockScreenLayout.render(homeWidget.timeline[0].props, { widgetFamily });
        expect(findAmounts(tree)).toEqual([]);
      },
    );

    // This is also the positive control for `findAmounts`.
    test.each(HOME_FAMILIES)('appear in %s only as privacy-sensitive text', (family) => {
      const tree = renderWidget(family);
      const sensitiveTexts = listNodes(tree)
        .filter(({ props }) => props.modifiers?.some(({ $type }) => $type === 'privacySensitive'))
        .map(({ props }) => props.text);
      const expectedTexts = [snapshot.funds.amountText];
      expect([findAmounts(tree), sensitiveTexts]).toEqual([expectedTexts, expectedTexts]);
    });
  },
);

test('uses the dark palette in dark mode', async () => {
  await writeSnapshot(CONNECTED_SNAPSHOTS.filled);
  expect(listStrings(renderWidget('systemSmall', SYNCED_AT, 'dark'))).toContain(darkColors.surface);
});
