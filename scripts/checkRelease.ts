// Exports the Android and iOS Hermes bundles, and checks their sources and the native permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/domain/language';

const OUTPUT_DIRECTORY = 'dist';
const TOOLING_SOURCE_PATTERN =
  /^\/?(dev|test|scripts|bench)\/|node_modules\/(react-native-web|better-sqlite3)\//;

const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'];
const EXPECTED_IOS_USAGE_KEYS = ['NSCameraUsageDescription'];

interface IntrospectedConfig {
  locales: Record<string, string>;
  _internal: {
    modResults: {
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
      ios: { infoPlist: object; entitlements: object };
    };
  };
}

function runExpo(...expoArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    encoding: 'utf8',
  });
}

function readJson<Value>(...pathSegments: string[]): Value {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8')) as Value;
}

function checkPermissions() {
  const config = JSON.parse(runExpo('config', '--type', 'introspect', '--json')) as IntrospectedConfig;
  const { android, ios } = config._internal.modResults;
  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const listUsageKeys = (infoPlist: object) =>
    Object.keys(infoPlist).filter((key) => /UsageDescription|UIBackgroundModes/.test(key));
  assert.deepEqual(listUsageKeys(ios.infoPlist), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(ios.entitlements, {});
  for (const language of LANGUAGES) {
    const locale = readJson<{ ios: object }>(config.locales[language] ?? '');
    assert.deepEqual(
      listUsageKeys(locale.ios),
      EXPECTED_IOS_USAGE_KEYS,
      `Untranslated permission: language=${language}`,
    );
  }
  console.log(`Permissions: android=${androidPermissions.join()}, ios=${EXPECTED_IOS_USAGE_KEYS.join()}`);
}

function checkBundles() {
  runExpo(
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  );
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    OUTPUT_DIRECTORY,
    'metadata.json',
  );
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const { sources } = readJson<{ sources: string[] }>(OUTPUT_DIRECTORY, `${bundle}.map`);
    assert.ok(
      sources.includes('/src/app/App.tsx'),
      `Source map has no project-relative paths: platform=${platform}`,
    );
    assert.deepEqual(
      sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
      [],
    );
    console.log(
      `Hermes bundle: platform=${platform}, byteCount=${statSync(path.join(OUTPUT_DIRECTORY, bundle)).size}`,
    );
  }
}

checkPermissions();
checkBundles();
