/** Runs `expo prebuild` in a temporary directory and checks the native projects that it writes. */

const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { after, before, describe, it } = require('node:test');
const { default: plist } = require('@expo/plist');
const { AndroidConfig } = require('expo/config-plugins');

const ROOT_DIRECTORY = path.dirname(__dirname);
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const EXTENSION_DIRECTORY = 'ios/DategleanInbox';
const PERMISSION_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'dateglean-prebuild-'));

function runPrebuild() {
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}

function readText(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readPlist(relativePath) {
  return plist.parse(readText(relativePath));
}

function readManifest() {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

async function listMimeTypes(actionName) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest());
  return activity['intent-filter']
    .filter(({ action }) => action.some(({ $ }) => $['android:name'] === actionName))
    .flatMap(({ data }) => data.map(({ $ }) => $['android:mimeType']));
}

describe('expo prebuild output', () => {
  before(runPrebuild);
  after(() => fs.rmSync(projectDirectory, { recursive: true }));

  it('has an iOS share extension for text, links, images and files', () => {
    const { NSExtension } = readPlist(`${EXTENSION_DIRECTORY}/ShareExtension-Info.plist`);
    assert.equal(NSExtension.NSExtensionPointIdentifier, 'com.apple.share-services');
    assert.deepEqual(
      { ...NSExtension.NSExtensionAttributes.NSExtensionActivationRule },
      {
        NSExtensionActivationSupportsText: true,
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
        NSExtensionActivationSupportsWebPageWithMaxCount: 1,
        NSExtensionActivationSupportsImageWithMaxCount: 20,
        NSExtensionActivationSupportsFileWithMaxCount: 20,
      },
    );
    assert.match(readText('ios/Dateglean.xcodeproj/project.pbxproj'), /DategleanInbox\.appex/);
  });

  it('makes the iOS share extension report the URL of a Safari page', () => {
    assert.match(
      readText(`${EXTENSION_DIRECTORY}/ShareExtensionPreprocessor.js`),
      /metas\.pageUrl = /,
    );
  });

  it('puts the iOS app and its share extension in one App Group', () => {
    const entitlementPaths = [
      'ios/Dateglean/Dateglean.entitlements',
      `${EXTENSION_DIRECTORY}/ShareExtension.entitlements`,
    ];
    for (const entitlementPath of entitlementPaths) {
      const appGroups = readPlist(entitlementPath)['com.apple.security.application-groups'];
      assert.deepEqual(appGroups, ['group.com.dateglean.app']);
    }
  });

  for (const key of PERMISSION_KEYS) {
    it(`has a plain ${key} in English and Chinese`, () => {
      assert.match(readPlist('ios/Dateglean/Info.plist')[key], /^Dateglean [^$]+\.$/);
      const chineseStrings = readText('ios/Dateglean/Supporting/zh-Hans.lproj/InfoPlist.strings');
      assert.match(chineseStrings, new RegExp(`${key}"? = "Dateglean \\p{Script=Han}`, 'u'));
    });
  }

  it('declares no iOS microphone, reminders or write-only calendar permission', () => {
    assert.doesNotMatch(
      readText('ios/Dateglean/Info.plist'),
      /NSMicrophone|NSReminders|NSCalendarsWriteOnly/,
    );
  });

  it('has Android SEND filters for text, images and PDFs', async () => {
    const mimeTypes = await listMimeTypes('android.intent.action.SEND');
    assert.deepEqual(mimeTypes, ['text/*', 'image/*', 'application/pdf']);
  });

  it('has Android SEND_MULTIPLE filters for images and PDFs', async () => {
    const mimeTypes = await listMimeTypes('android.intent.action.SEND_MULTIPLE');
    assert.deepEqual(mimeTypes, ['image/*', 'application/pdf']);
  });

  it('requests the Android calendar permissions and removes RECORD_AUDIO', async () => {
    const { manifest } = await readManifest();
    const mergeRuleByPermission = Object.fromEntries(
      manifest['uses-permission'].map(({ $ }) => [$['android:name'], $['tools:node'] ?? 'merge']),
    );
    assert.equal(mergeRuleByPermission['android.permission.READ_CALENDAR'], 'merge');
    assert.equal(mergeRuleByPermission['android.permission.WRITE_CALENDAR'], 'merge');
    assert.equal(mergeRuleByPermission['android.permission.RECORD_AUDIO'], 'remove');
  });

  it('raises the AsyncStorage limit on Android', () => {
    assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
  });

  it('gives Android dialogs the accent colour in both appearances', () => {
    const resourceDirectory = 'android/app/src/main/res';
    assert.match(readText(`${resourceDirectory}/values/styles.xml`), /@color\/colorAccent/);
    assert.match(readText(`${resourceDirectory}/values/colors.xml`), /"colorAccent">#1560D4/);
    assert.match(readText(`${resourceDirectory}/values-night/colors.xml`), /"colorAccent">#6DB0FF/);
  });
});
