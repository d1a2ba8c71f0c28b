import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from './support/command';
import { runExpo } from './support/expo';
import { PROJECT_ROOT } from './support/paths';
import { scratchFolder } from './support/scratchFolder';

const CONFIGURATION = ['app.json', 'package.json', 'assets/images', 'locales', 'plugins'];
const NEVER_ON_ANDROID = [
  'RECORD_AUDIO',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

type Read = (file: string) => string;

function prebuildInCopy(): Read {
  const copy = scratchFolder();
  for (const name of CONFIGURATION)
    cpSync(path.join(PROJECT_ROOT, name), path.join(copy, name), { recursive: true });
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], copy);
  return (file) => readFileSync(path.join(copy, file), 'utf8');
}

function captured(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, name]) => name).sort();
}

function checkAndroid(read: Read): void {
  // Gradle merges the library's manifest in at build time.
  const manifest =
    read('android/app/src/main/AndroidManifest.xml') +
    read('node_modules/expo-notifications/android/src/main/AndroidManifest.xml');
  const granted = captured(
    manifest,
    /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g,
  );
  const blocked = captured(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"[^>]*"remove"/g);

  assert.deepEqual(granted, [
    'BILLING',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  assert.deepEqual(
    NEVER_ON_ANDROID.filter((permission) => !blocked.includes(permission)),
    [],
  );
  assert.match(manifest, /android:scheme="albarello"/);
  assert.match(read('android/gradle.properties'), /AsyncStorage_db_size_in_MB=100/);
}

function checkIos(read: Read): void {
  const info = read('ios/Albarello/Info.plist');
  const entitlements = captured(read('ios/Albarello/Albarello.entitlements'), /<key>(.+)<\/key>/g);

  assert.deepEqual(captured(info, /<key>(\w+)UsageDescription<\/key>/g), ['NSCamera']);
  assert.deepEqual(entitlements, [
    'com.apple.developer.icloud-container-environment',
    'com.apple.developer.icloud-container-identifiers',
    'com.apple.developer.icloud-services',
    'com.apple.developer.ubiquity-container-identifiers',
  ]);
  assert.match(info, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
  assert.match(read('ios/Albarello/Supporting/it.lproj/InfoPlist.strings'), /fotocamera/);
  assert.match(
    read('ios/Albarello/PrivacyInfo.xcprivacy'),
    /<key>NSPrivacyTracking<\/key>\s*<false\/>/,
  );
}

runCommand(async () => {
  const read = prebuildInCopy();
  checkAndroid(read);
  checkIos(read);
  console.log('The generated native projects have the expected permissions and entitlements.');
});
