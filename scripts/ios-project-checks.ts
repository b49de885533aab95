import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import plist from '@expo/plist';
import appConfig from '../app.json';

const APP_TARGET = 'PositionTracker';
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const APP_GROUP = `group.${appConfig.expo.ios.bundleIdentifier}`;

const FAMILIES_BY_WIDGET = {
  HomeWidget: '.systemSmall, .systemMedium',
  LockScreenWidget: '.accessoryCircular, .accessoryRectangular, .accessoryInline',
};

export function checkIosProject(directory: string): void {
  const readText = (file: string) => readFileSync(path.join(directory, file), 'utf8');
  const readPlist = (file: string) => ({
    ...(plist.parse(readText(file)) as Record<string, unknown>),
  });
  const appInfo = readPlist(`${APP_TARGET}/Info.plist`);

  void test('iOS: the project has a widget extension target', () => {
    assert.match(
      readText(`${APP_TARGET}.xcodeproj/project.pbxproj`),
      /productName = "?ExpoWidgetsTarget"?;[^}]*productType = "com\.apple\.product-type\.app-extension"/,
    );
  });

  for (const [widgetName, families] of Object.entries(FAMILIES_BY_WIDGET)) {
    void test(`iOS: ${widgetName} supports ${families}`, () => {
      const source = readText(`${WIDGET_TARGET}/${widgetName}.swift`);
      assert.equal(/supportedFamilies\(\[(.*)\]\)/.exec(source)?.[1], families);
    });
  }

  for (const target of [APP_TARGET, WIDGET_TARGET]) {
    void test(`iOS: the App Group is the only entitlement of ${target}`, () => {
      assert.deepEqual(readPlist(`${target}/${target}.entitlements`), {
        'com.apple.security.application-groups': [APP_GROUP],
      });
    });

    void test(`iOS: ${target} keeps widget data in the App Group`, () => {
      assert.equal(readPlist(`${target}/Info.plist`).ExpoWidgetsAppGroupIdentifier, APP_GROUP);
    });
  }

  void test('iOS: Face ID is the only permission', () => {
    const usageKeys = Object.keys(appInfo).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys, ['NSFaceIDUsageDescription']);
  });

  void test('iOS: the app has no background mode', () => {
    assert.equal(appInfo.UIBackgroundModes, undefined);
  });

  void test('iOS: the Files app cannot open the directory of the database', () => {
    assert.equal(appInfo.UIFileSharingEnabled, undefined);
  });

  void test('iOS: the app declares exempt encryption only', () => {
    assert.equal(appInfo.ITSAppUsesNonExemptEncryption, false);
  });

  void test('iOS: the privacy manifest declares no collected data and no tracking', () => {
    const manifest = readPlist(`${APP_TARGET}/PrivacyInfo.xcprivacy`);
    assert.deepEqual(
      [manifest.NSPrivacyCollectedDataTypes, manifest.NSPrivacyTracking],
      [[], false],
    );
  });
}
