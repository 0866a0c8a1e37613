import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const COMPRESSIBLE_FILE = /\.(js|html|json|ttf|wasm|ico)$/;

const projectDirectory = path.join(import.meta.dirname, '..');
const outputDirectory = path.resolve(projectDirectory, process.argv[2] ?? 'dist/web');

function exportBundle(): void {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expoCli, 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: projectDirectory,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    stdio: 'inherit',
  });
}

async function generateServiceWorker(): Promise<void> {
  await generateSW({
    globDirectory: outputDirectory,
    // The QR decoder (.wasm) is left out: finding a ward needs a connection anyway.
    globPatterns: [
      'index.html',
      'manifest.json',
      'favicon.ico',
      'icon-192.png',
      '_expo/**/*.js',
      'assets/**/*.{ttf,png}',
    ],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    swDest: path.join(outputDirectory, 'sw.js'),
    importScripts: ['/sw-earlier-releases.js'],
    runtimeCaching: [
      { urlPattern: /\/_expo\//, handler: 'CacheFirst', options: { cacheName: 'earlier-releases' } },
    ],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(hymns\/|docs$|health$)/],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

async function precompressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

exportBundle();
await generateServiceWorker();
const fileNames = (await readdir(outputDirectory, { recursive: true })).filter((fileName) =>
  COMPRESSIBLE_FILE.test(fileName),
);
await Promise.all(fileNames.map((fileName) => precompressFile(path.join(outputDirectory, fileName))));
