// Checks the native projects that a build starts from. Generating them needs no SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const app = fileURLToPath(new URL('..', import.meta.url));
const IOS = 'ios/ContainerDispatch';
const ANDROID = 'android/app/src/main';
let copy;

// In a copy, since prebuild edits package.json. It lies inside the app, so that it finds the packages.
before(() => {
  mkdirSync(join(app, '.expo'), { recursive: true });
  copy = mkdtempSync(join(app, '.expo', 'prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(app, name), join(copy, name), { recursive: true });
  }
  execFileSync('npx', ['expo', 'prebuild', copy, '--no-install'], {
    cwd: app,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

after(() => rmSync(copy, { recursive: true }));

const read = (path) => readFileSync(join(copy, path), 'utf8');

test('iOS uses scenes, without which iOS 27 stops the app at launch', () => {
  assert.match(read(`${IOS}/Info.plist`), /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
  assert.match(read(`${IOS}/AppDelegate.swift`), /ExpoReactNativeFactoryProvider/);
});

test('iOS asks for the camera and the background task, and not for push or the microphone', () => {
  const plist = read(`${IOS}/Info.plist`);
  assert.match(plist, /NSCameraUsageDescription<\/key>\s*<string>The camera takes/);
  assert.match(plist, /UIBackgroundModes[^]*<string>processing/);
  assert.match(plist, /BGTaskSchedulerPermittedIdentifiers/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assert.doesNotMatch(plist, /NSMicrophoneUsageDescription/);
  assert.doesNotMatch(read(`${IOS}/ContainerDispatch.entitlements`), /aps-environment/);
});

test('Android keeps its activity when the text size, display size or language changes', () => {
  const [, listed] = /android:configChanges="(.+?)"/.exec(read(`${ANDROID}/AndroidManifest.xml`));
  for (const change of ['fontScale', 'density', 'locale', 'orientation', 'uiMode']) {
    assert.ok(listed.split('|').includes(change), change);
  }
});

test('Android keeps unsent work off backups, has room for it, and sends nothing in the clear', () => {
  const manifest = read(`${ANDROID}/AndroidManifest.xml`);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
});

test('Android is held to HTTP/1.1 before React Native makes its client', () => {
  assert.match(
    read(`${ANDROID}/java/org/containerdispatch/app/MainApplication.kt`),
    /setOkHttpClientFactory[^]*Protocol\.HTTP_1_1[^]*loadReactNative\(this\)/,
  );
});

test("the splash screen is the app's own, in light and dark", () => {
  assert.match(read(`${IOS}/SplashScreen.storyboard`), /image="SplashScreenLogo"/);
  assert.ok(existsSync(join(copy, IOS, 'Images.xcassets/SplashScreenLogo.imageset/image.png')));
  assert.match(read(`${ANDROID}/res/values/colors.xml`), /splashscreen_background">#F9F9F9/);
  assert.match(read(`${ANDROID}/res/values-night/colors.xml`), /splashscreen_background">#121212/);
  assert.match(
    read(`${ANDROID}/res/values/styles.xml`),
    /AnimatedIcon">@drawable\/splashscreen_logo/,
  );
});
