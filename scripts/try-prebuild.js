// Has Expo write the iOS and Android projects in a throwaway folder, and checks them. Needs no SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'florin-prebuild-'));
const read = path => readFileSync(join(folder, path), 'utf8');

try {
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(join('apps/mobile', name), join(folder, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  execFileSync(resolve('node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  checkIos();
  checkAndroid();
  console.log('The iOS and Android projects have the life cycle, links and permissions expected.');
} finally {
  rmSync(folder, { recursive: true });
}

function checkIos() {
  const plist = read('ios/Florin/Info.plist');
  const delegate = read('ios/Florin/AppDelegate.swift');
  // Built with Xcode 27, an app with no scene delegate dies at launch.
  assert.match(plist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(delegate, /UIWindow\(frame:/);

  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>florin</);
  for (const permission of ['Camera', 'FaceID'])
    assert.match(plist, new RegExp(`NS${permission}UsageDescription</key>\\s*<string>Florin uses`));
  assert.doesNotMatch(plist, /NS(Microphone|PhotoLibrary|Location\w+|Contacts)UsageDescription/);
}

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:scheme="florin"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  for (const permission of ['RECORD_AUDIO', 'READ_MEDIA_IMAGES'])
    assert.match(manifest, new RegExp(`permission\\.${permission}" tools:node="remove"`));
}
