import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from '~/test/support/expo-cli';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';

describe.each(['ios', 'android'])('the release bundle for %s', (platform) => {
  let ownSources: string[];

  beforeAll(() => {
    const outputDirectory = createTemporaryDirectory();
    runExpo(
      ['export', '--platform', platform, '--no-bytecode', '--source-maps', '--output-dir', outputDirectory],
      { env: { EXPO_PUBLIC_API_URL: 'https://lozana.test' } },
    );
    const mapPath = readdirSync(outputDirectory, { recursive: true }).find((path) =>
      path.endsWith('.js.map'),
    );
    const { sources } = JSON.parse(readFileSync(join(outputDirectory, mapPath), 'utf8'));
    ownSources = sources
      .filter((source) => !source.includes('node_modules'))
      .map((source) => source.replace(PROJECT_DIRECTORY, ''));
  }, 900_000);

  test('holds the release entry and the real device adapters', () => {
    expect(ownSources).toEqual(
      expect.arrayContaining(['/index.ts', '/services/device/signature-pad.tsx', '/app/handover.tsx']),
    );
  });

  test('holds nothing from dev/, test/, bench/ or server/', () => {
    expect(ownSources.filter((source) => /^\/(dev|test|bench|server)\//.test(source))).toEqual([]);
  });
});
