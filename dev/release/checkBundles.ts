/** Exports the Android and iOS bundles and fails if one contains development code or a login. */
import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import demoAccounts from '../demo-accounts.json';
import { runExpo } from '../expo';
import { ROOT_DIRECTORY } from '../processes';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|benchmarks)\/|node_modules\/sql\.js\//;

async function checkExport(outputDirectory: string): Promise<void> {
  const entries = await readdir(outputDirectory, { recursive: true, withFileTypes: true });
  const filePaths = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const checkedPlatforms = new Set<string>();

  for (const filePath of filePaths) {
    const content = await readFile(filePath);
    for (const { accountKey, password } of demoAccounts) {
      assert(!content.includes(password), `${filePath} contains the password of ${accountKey}`);
    }
    if (!filePath.endsWith('.map')) continue;
    const { sources }: { sources: string[] } = JSON.parse(content.toString());
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    assert.deepEqual(
      developmentSources,
      [],
      `${filePath} contains ${developmentSources.join(', ')}`,
    );
    // The pattern depends on this form of path, so a bundle without it proves nothing.
    if (sources.includes('/src/App.tsx'))
      checkedPlatforms.add(path.basename(path.dirname(filePath)));
  }
  assert.deepEqual([...checkedPlatforms].sort(), PLATFORMS);
}

async function checkBundles(): Promise<void> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sekimap-bundles-'));
  try {
    await runExpo(
      [
        'export',
        ...PLATFORMS.map((platform) => `--platform=${platform}`),
        '--source-maps',
        `--output-dir=${outputDirectory}`,
        // The Hermes compiler has no build for Linux on Arm.
        ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
      ],
      ROOT_DIRECTORY,
      { SEKIMAP_API_URL: 'https://api.sekimap.example' },
    );
    await checkExport(outputDirectory);
    console.log('The Android and iOS bundles contain no development code.');
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

void checkBundles();
