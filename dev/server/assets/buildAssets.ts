import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import subsetFont from 'subset-font';
import brandMark from '../../../mobile/src/theme/brandMark.json' with { type: 'json' };

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../../mobile');
const IONICONS_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const SOURCE_BY_FONT_NAME = {
  'Inter-Regular': '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'Inter-Medium': '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  'Inter-SemiBold': '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
};

// Latin with its European, Vietnamese and Polynesian letters, and punctuation. The system font draws other scripts.
const TEXT_CHARACTER =
  /[\u0020-\u007e\u00a0-\u017f\u01a0\u01a1\u01af\u01b0\u0218-\u021b\u02bb\u02bc\u1ea0-\u1ef9\u2010-\u2026\u20ac]/;

async function readPackageFile(specifier: string): Promise<Buffer> {
  return readFile(createRequire(import.meta.url).resolve(specifier));
}

async function writeMobileFile(relativePath: string, content: Buffer | string): Promise<void> {
  const filePath = path.join(MOBILE_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function writeFontSubset(fontName: string, source: string, characters: string): Promise<void> {
  const font = await subsetFont(await readPackageFile(source), characters, {
    targetFormat: 'truetype',
    noLayoutClosure: true,
  });
  await writeMobileFile(`assets/fonts/${fontName}.ttf`, font);
}

async function buildTextFonts(): Promise<void> {
  const characters = Array.from({ length: 0x2100 }, (_, codePoint) => String.fromCodePoint(codePoint));
  const text = characters.filter((character) => TEXT_CHARACTER.test(character)).join('');
  for (const [fontName, source] of Object.entries(SOURCE_BY_FONT_NAME))
    await writeFontSubset(fontName, source, text);
  // Lora's licence reserves its name for the unmodified font, so it is copied whole.
  await writeMobileFile(
    'assets/fonts/Lora-SemiBold.ttf',
    await readPackageFile('@expo-google-fonts/lora/600SemiBold/Lora_600SemiBold.ttf'),
  );
  await writeMobileFile(
    'assets/fonts/Inter-LICENSE.txt',
    await readPackageFile('@expo-google-fonts/inter/LICENSE_FONT'),
  );
  await writeMobileFile(
    'assets/fonts/Lora-LICENSE.txt',
    await readPackageFile('@expo-google-fonts/lora/LICENSE_FONT'),
  );
}

/** Keeps each icon whose name appears as a string literal in the app's source. */
async function buildIconFont(): Promise<void> {
  const sourceDirectory = path.join(MOBILE_DIRECTORY, 'src');
  const fileNames = (await readdir(sourceDirectory, { recursive: true })).filter((fileName) =>
    /\.tsx?$/.test(fileName),
  );
  const sources = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(sourceDirectory, fileName), 'utf8')),
  );
  const literals = new Set(sources.join().match(/(?<=['"])[a-z-]+(?=['"])/g));

  const allGlyphs = JSON.parse(
    String(await readPackageFile(`${IONICONS_DIRECTORY}/glyphmaps/Ionicons.json`)),
  ) as Record<string, number>;
  const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => literals.has(name)));
  await writeMobileFile('src/theme/iconGlyphs.json', `${JSON.stringify(glyphs, null, 2)}\n`);
  await writeFontSubset(
    'Ionicons-Subset',
    `${IONICONS_DIRECTORY}/Fonts/Ionicons.ttf`,
    String.fromCodePoint(...Object.values(glyphs)),
  );
}

/** A null `cornerRadius` leaves the background transparent. */
function renderMark(size: number, markScale: number, cornerRadius: number | null): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <linearGradient id="brand" x2="1" y2="1"><stop stop-color="#4F46E5"/><stop offset="1" stop-color="#6D28D9"/></linearGradient>
    ${cornerRadius === null ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#brand)"/>`}
    <path d="${brandMark.path}" fill="#fff" fill-rule="evenodd" transform="translate(50 50) scale(${markScale}) translate(-50 -50)"/>
  </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } })
    .render()
    .asPng();
}

await buildTextFonts();
await buildIconFont();
await writeMobileFile('assets/icon.png', renderMark(1024, 0.95, 0));
await writeMobileFile('assets/adaptive-icon.png', renderMark(1024, 0.62, null));
await writeMobileFile('assets/notification-icon.png', renderMark(96, 1.35, null));
await writeMobileFile('assets/splash-icon.png', renderMark(512, 1, 28));
await writeMobileFile('assets/favicon.png', renderMark(48, 1.15, 24));
await writeMobileFile('public/icon-192.png', renderMark(192, 0.85, 0));
await writeMobileFile('public/icon-512.png', renderMark(512, 0.85, 0));
