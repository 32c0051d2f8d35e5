import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, describe, expect, test } from 'vitest';
import { PROJECT_ROOT } from './testing/serverProcess';

const scratch = mkdtempSync(join(tmpdir(), 'hwmp-config-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** A copy, so that the developer's own Firebase files and settings play no part. */
function projectWith(...firebaseFiles: string[]): string {
  const folder = mkdtempSync(join(scratch, 'project-'));
  for (const name of ['app.config.ts', 'react-native.config.js', 'package.json', 'assets']) {
    cpSync(join(PROJECT_ROOT, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
  firebaseFiles.forEach((name) => writeFileSync(join(folder, name), '{}'));
  return folder;
}

async function expo(cwd: string, command: string, settings: Record<string, string> = {}) {
  const args = [join(PROJECT_ROOT, 'node_modules/expo/bin/cli'), ...command.split(' ')];
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return JSON.parse((await promisify(execFile)(process.execPath, args, { cwd, env })).stdout);
}

function unlinkedPlatforms(folder: string): string[] {
  const { dependencies } = createRequire(__filename)(join(folder, 'react-native.config.js'));
  return Object.keys(dependencies['@react-native-firebase/crashlytics'].platforms);
}

describe('the phone apps’ config', () => {
  test('asks only for what the app uses', async () => {
    const folder = projectWith();
    const settings = {
      APP_ID: 'com.coach.fit',
      BUILD_NUMBER: '7',
      EXPO_PUBLIC_API_URL: 'https://coach.fit.example',
    };
    const config = await expo(folder, 'config --type introspect --json', settings);
    const { ios, android } = config._internal.modResults;

    expect(config.extra.serverUrl).toBe(settings.EXPO_PUBLIC_API_URL);
    expect(config.ios).toMatchObject({ bundleIdentifier: 'com.coach.fit', buildNumber: '7' });
    expect(config.android).toMatchObject({ package: 'com.coach.fit', versionCode: 7 });
    expect(Object.keys(ios.entitlements)).toEqual(['com.apple.developer.applesignin']);
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryUsageDescription',
    ]);
    const asked = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
    expect(config.plugins).not.toContain('@react-native-firebase/crashlytics');
    expect(unlinkedPlatforms(folder)).toEqual(['ios', 'android']);
  });

  test('takes Firebase in only for a platform that has its file', async () => {
    const folder = projectWith('google-services.json');
    const config = await expo(folder, 'config --json');
    expect(config.plugins).toContain('@react-native-firebase/crashlytics');
    expect(config.android.googleServicesFile).toBe('./google-services.json');
    expect(unlinkedPlatforms(folder)).toEqual(['ios']);
  });

  test.each(['', 'http://coach.example.com'])(
    'stops a release whose server is "%s"',
    async (address) => {
      const bundling =
        'export:embed --platform android --dev false --entry-file in.js --bundle-output out.js';
      await expect(expo(projectWith(), bundling, { EXPO_PUBLIC_API_URL: address })).rejects.toThrow(
        'EXPO_PUBLIC_API_URL must be the server’s https address',
      );
    },
  );
});
