// Compiles both Hermes bundles and asserts the native configuration of a release build.
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { APP_FOLDER, runExpo } from './run-expo';

interface ManifestEntry {
  $: Record<string, string>;
}

const ALLOWED_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'MODIFY_AUDIO_SETTINGS',
  'VIBRATE',
  'WAKE_LOCK',
];
// Libraries' own manifests add these, so leaving them out is not enough.
const REMOVED_PERMISSIONS = [
  'INTERNET',
  'RECORD_AUDIO',
  'ACCESS_NETWORK_STATE',
];

const config = JSON.parse(
  runExpo(['config', '--type', 'introspect', '--json'], { capture: true }),
);
const { ios, android } = config._internal.modResults;

const plist = ios.infoPlist;
assert.deepEqual(plist.UIBackgroundModes, ['audio']);
assert.equal(plist.NSMicrophoneUsageDescription, undefined);
assert.deepEqual(plist.UISupportedInterfaceOrientations, [
  'UIInterfaceOrientationPortrait',
]);
assert.equal(plist['UISupportedInterfaceOrientations~ipad'].length, 4);

const { manifest } = android.manifest;
const permissions = (removed: boolean) =>
  (manifest['uses-permission'] as ManifestEntry[])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(
      ({ $ }) => $['android:name']?.replace('android.permission.', '') ?? '',
    );
for (const name of permissions(false))
  assert(ALLOWED_PERMISSIONS.includes(name), `${name} is asked for`);
for (const name of REMOVED_PERMISSIONS)
  assert(permissions(true).includes(name), `${name} is not removed`);
assert(permissions(false).includes('FOREGROUND_SERVICE_MEDIA_PLAYBACK'));

const [application] = manifest.application;
assert.equal(application.$['android:allowBackup'], 'false');
assert.equal(
  application.activity[0].$['android:screenOrientation'],
  'unspecified',
);
assert(
  (application.service as ManifestEntry[]).some(
    ({ $ }) => $['android:foregroundServiceType'] === 'mediaPlayback',
  ),
  'No service keeps sound going in the background',
);

const [, splash] = config.plugins.find(
  (plugin: unknown[]) => plugin[0] === 'expo-splash-screen',
);
for (const image of [
  config.icon,
  config.android.adaptiveIcon.foregroundImage,
  splash.image,
]) {
  assert(existsSync(join(APP_FOLDER, image)), `${image} is missing`);
}

runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  'dist-phones',
]);
for (const platform of ['ios', 'android']) {
  const bundles = readdirSync(
    join(APP_FOLDER, 'dist-phones/_expo/static/js', platform),
  );
  assert(
    bundles.some((name) => name.endsWith('.hbc')),
    `No Hermes bundle for ${platform}`,
  );
}
console.log(
  'Both Hermes bundles compile, and the native configuration is right.',
);
