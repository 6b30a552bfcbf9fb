import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Exports the production bundles, and fails if one of them contains a module from dev/.

const PLATFORMS = ['ios', 'android'];

function listBundledSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sources = listBundledSources(outputDirectory, platform);
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /app/App.tsx`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'daypearl-bundles-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // Hermes ships no bytecode compiler for Linux on Arm.
  const bytecodeArguments =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      ...platformArguments,
      ...bytecodeArguments,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    { stdio: 'inherit', env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' } },
  );
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
