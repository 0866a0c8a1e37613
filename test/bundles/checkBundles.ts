import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listViolations, PLATFORMS, type Bundle } from './bundleRules';
import { runExpoCli } from './expoCli';

// React Native ships its Linux Hermes compiler for x64 only.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

async function readBundle(outputDirectory: string, platform: Bundle['platform']): Promise<Bundle> {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const modulePaths: string[] = [];
  const chunks: Buffer[] = [];
  for (const fileName of await readdir(directory)) {
    const content = await readFile(path.join(directory, fileName));
    if (fileName.endsWith('.map')) modulePaths.push(...JSON.parse(content.toString()).sources);
    else chunks.push(content);
  }
  return { platform, modulePaths, code: Buffer.concat(chunks) };
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'prelude-bundles-'));
try {
  const bytecodeArgs = canCompileBytecode ? [] : ['--no-bytecode'];
  await runExpoCli([
    'export',
    '--platform',
    'all',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeArgs,
  ]);

  for (const platform of PLATFORMS) {
    const bundle = await readBundle(outputDirectory, platform);
    console.log(
      `${platform}: ${bundle.modulePaths.length} modules, ${Math.round(bundle.code.length / 1000)} kB`,
    );
    for (const violation of listViolations(bundle)) {
      console.error(`${platform}: ${violation}`);
      process.exitCode = 1;
    }
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
