import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { XML } from 'expo/config-plugins';
import { runAutolinkingCli } from './expo-cli';

/** docs/building.md gives the reason for each. */
const EXPECTED_PERMISSIONS = [
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const COMPONENT_TAGS = ['activity', 'activity-alias', 'service', 'receiver', 'provider'];

interface XmlElement {
  $: Record<string, string | undefined>;
}

function getChildElements(parent: unknown, tag: string): XmlElement[] {
  return (parent as Record<string, XmlElement[] | undefined> | undefined)?.[tag] ?? [];
}

async function readManifest(manifestPath: string) {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return {
    permissions: getChildElements(manifest, 'uses-permission'),
    application: getChildElements(manifest, 'application')[0],
  };
}

const getName = (element: XmlElement) => element.$['android:name'];

/** Lists the manifests of the linked npm packages. Maven dependencies need Gradle to resolve. */
function findLibraryManifestPaths(): string[] {
  const { modules } = JSON.parse(runAutolinkingCli(['resolve', '-p', 'android', '--json'])) as {
    modules: { projects: { sourceDir: string }[] }[];
  };
  const { dependencies, reactNativePath } = JSON.parse(
    runAutolinkingCli(['react-native-config', '-p', 'android', '--json']),
  ) as {
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
    reactNativePath: string;
  };
  const sourceDirectories = [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  return sourceDirectories
    .flatMap((directory) => [
      path.join(directory, 'src/main/AndroidManifest.xml'),
      path.join(directory, 'src/main/AndroidManifestNew.xml'),
    ])
    .filter((manifestPath) => existsSync(manifestPath));
}

export function checkAndroidProject(directory: string): void {
  const appManifestPath = path.join(directory, 'app/src/main/AndroidManifest.xml');
  const manifestPaths = [appManifestPath, ...findLibraryManifestPaths()];
  const readManifests = () => Promise.all(manifestPaths.map(readManifest));
  const readApplication = async () => (await readManifest(appManifestPath)).application;

  void test('Android: the app and its libraries request only the expected permissions', async () => {
    const elements = (await readManifests()).flatMap(({ permissions }) => permissions);
    const blockedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    const names = new Set(elements.map(getName).filter((name) => !blockedNames.includes(name)));
    assert.deepEqual([...names].sort(), EXPECTED_PERMISSIONS);
  });

  void test('Android: the launcher activity is the only exported component', async () => {
    const components = (await readManifests()).flatMap(({ application }) =>
      COMPONENT_TAGS.flatMap((tag) => getChildElements(application, tag)),
    );
    const exportedNames = components
      .filter(({ $ }) => $['android:exported'] === 'true')
      .map(getName);
    assert.deepEqual(exportedNames, ['.MainActivity']);
  });

  void test('Android: the home widget has a receiver', async () => {
    const receivers = getChildElements(await readApplication(), 'receiver');
    assert.deepEqual(receivers.map(getName), ['.widget.HomeWidget']);
  });

  void test('Android: backup is off', async () => {
    assert.equal((await readApplication())?.$['android:allowBackup'], 'false');
  });
}
