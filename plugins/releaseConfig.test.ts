import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import packageLock from '../package-lock.json';
import packageJson from '../package.json';
import withAndroidManifests from './withAndroidManifests';

const INTERNET = 'android.permission.INTERNET';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8' },
  ),
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

function getMainPermissions(toolsNode: 'remove' | undefined): string[] {
  const attributes = manifest['uses-permission'].map(({ $ }: any) => $);
  return attributes
    .filter((item: any) => item['tools:node'] === toolsNode)
    .map((item: any) => item['android:name']);
}

describe('Android', () => {
  it('keeps only INTERNET in the main manifest, for Metro', () => {
    expect(getMainPermissions(undefined)).toEqual([INTERNET]);
  });

  it('removes INTERNET from release builds', async () => {
    jest.useRealTimers();
    const platformProjectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'show-timer-'));
    const { mods } = withAndroidManifests({ name: 'test', slug: 'test' });
    await mods.android.dangerous({ modRequest: { platformProjectRoot } });
    const xml = fs.readFileSync(
      path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
      'utf8',
    );
    fs.rmSync(platformProjectRoot, { recursive: true });
    expect(xml).toContain(`<uses-permission android:name="${INTERNET}" tools:node="remove"/>`);
  });

  it('removes every permission that a native library declares', () => {
    const manifestPaths = Object.keys(packageLock.packages)
      .map((packagePath) => path.join(packagePath, 'android/src/main/AndroidManifest.xml'))
      .filter(fs.existsSync);
    const declared = manifestPaths.flatMap(
      (file) => fs.readFileSync(file, 'utf8').match(/android\.permission\.\w+/g) ?? [],
    );
    expect(declared).toContain('android.permission.VIBRATE');
    expect([...getMainPermissions('remove'), INTERNET]).toEqual(expect.arrayContaining(declared));
  });

  it('has no cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('lays out left to right', () => {
    expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
  });

  it('leaves the orientation to the app', () => {
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
  });
});

describe('iOS', () => {
  it('has no usage descriptions', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('launches in portrait and can lock either landscape direction', () => {
    expect(infoPlist).toMatchObject({
      EXDefaultScreenOrientationMask: 'UIInterfaceOrientationMaskPortrait',
      UIRequiresFullScreen: true,
      UISupportedInterfaceOrientations: expect.arrayContaining([
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ]),
    });
  });
});

it('is dark on both platforms', () => {
  expect([config.userInterfaceStyle, infoPlist.UIUserInterfaceStyle]).toEqual(['dark', 'Dark']);
});

it('has the same identifier on both platforms', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'app.showtimer',
    'app.showtimer',
  ]);
});

it('has the version of package.json', () => {
  expect(config.version).toBe(packageJson.version);
});
