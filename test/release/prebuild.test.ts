import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from '~/test/support/expo-cli';

const directory = mkdtempSync(join(tmpdir(), 'lozana-prebuild-'));
let androidManifest: string;
let infoPlist: string;
let appDelegate: string;

beforeAll(() => {
  // A copy, because prebuild also rewrites package.json.
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(PROJECT_DIRECTORY, name), join(directory, name), { recursive: true });
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], { cwd: directory });
  androidManifest = readFileSync(join(directory, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  infoPlist = readFileSync(join(directory, 'ios/Lozana/Info.plist'), 'utf8');
  appDelegate = readFileSync(join(directory, 'ios/Lozana/AppDelegate.swift'), 'utf8');
}, 300_000);

afterAll(() => rmSync(directory, { recursive: true }));

test('Android declares only the permissions in use', () => {
  const declarations = androidManifest
    .match(/<uses-permission[^>]*>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'));
  expect(declarations.map((tag) => /permission\.(\w+)/.exec(tag)[1]).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ]);
});

test('Android backup is off', () => {
  expect(androidManifest).toContain('android:allowBackup="false"');
});

test('iOS excludes the Documents directory from backups before the app starts', () => {
  expect(appDelegate).toMatch(
    /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
  );
});

test('neither platform allows cleartext traffic', () => {
  expect(androidManifest).not.toContain('usesCleartextTraffic="true"');
  expect(infoPlist).not.toMatch(/NSAllows\w+<\/key>\s*<true/);
});

test('iOS asks only for the camera, photos and Face ID, each with its own text', () => {
  const descriptions = Object.fromEntries(
    [...infoPlist.matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)].map((match) =>
      match.slice(1),
    ),
  );
  const ownText = expect.stringMatching(/^Lozana /);
  expect(descriptions).toEqual({ Camera: ownText, FaceID: ownText, PhotoLibrary: ownText });
});
