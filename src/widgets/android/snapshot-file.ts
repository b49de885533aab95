import { File, Paths } from 'expo-file-system';
import * as v from 'valibot';
import type { WidgetSnapshot } from '../../domain/widget-snapshot';

const ageSchema = v.object({
  isStale: v.boolean(),
  text: v.string(),
  inlineText: v.string(),
  gaugeText: v.string(),
});

const riskSchema = v.object({
  tone: v.picklist(['text', 'warning', 'loss']),
  distanceLabel: v.string(),
  distanceText: v.string(),
  gaugeText: v.string(),
  gaugeFraction: v.number(),
  accountText: v.string(),
  inlineText: v.string(),
  barSegments: v.array(
    v.object({
      zone: v.picklist(['beforeMarginCall', 'marginCall', 'closeOut']),
      lengthFraction: v.number(),
    }),
  ),
  closestName: v.string(),
  closestText: v.string(),
  isDemo: v.boolean(),
  spokenText: v.string(),
});

const snapshotTextSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('isConnected', [
    v.object({ isConnected: v.literal(false) }),
    v.object({
      isConnected: v.literal(true),
      staleAt: v.number(),
      freshAge: ageSchema,
      staleAge: ageSchema,
      funds: v.object({
        label: v.string(),
        amountText: v.string(),
        tone: v.picklist(['accent', 'warning', 'loss']),
      }),
      risk: riskSchema,
    }),
  ]),
);

/** On Android, `Paths.document` is the app's internal storage, which no other app can read. */
const getSnapshotFile = () => new File(Paths.document, 'widget-snapshot.json');

/** Returns null when the file is absent, holds null, is truncated or is in the format of another app version. */
export function readSnapshotFile(): WidgetSnapshot | null {
  const file = getSnapshotFile();
  if (!file.exists) return null;
  const result = v.safeParse(snapshotTextSchema, file.textSync());
  return result.success ? result.output : null;
}

export function writeSnapshotFile(snapshot: WidgetSnapshot | null): void {
  const file = getSnapshotFile();
  file.create({ overwrite: true });
  file.write(JSON.stringify(snapshot));
}
