// Builds the installable web app: `tsx scripts/build-web.ts [output folder]`.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import subsetFont from 'subset-font';
import { generateSW } from 'workbox-build';

const appFolder = fileURLToPath(new URL('../app', import.meta.url));
const output = resolve(process.argv[2] ?? join(appFolder, 'dist'));
const requireFromApp = createRequire(join(appFolder, 'package.json'));

async function builtFiles(pattern: RegExp): Promise<string[]> {
  const names = await readdir(output, { recursive: true });
  return names.filter((name) => pattern.test(name)).map((name) => join(output, name));
}

async function exportWithExpo(): Promise<void> {
  const expo = requireFromApp.resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', output], {
    cwd: appFolder,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await rm(join(output, 'metadata.json'));
}

/** Of 7,000 icons, keeps those that the bundle names, which covers the libraries' own as well. */
async function subsetIconFont(): Promise<void> {
  const [bundleFile] = await builtFiles(/index-\w+\.js$/);
  const [fontFile] = await builtFiles(/MaterialCommunityIcons\.\w+\.ttf$/);
  if (!bundleFile || !fontFile) throw new Error('The export has no bundle or no icon font');
  const glyphs = requireFromApp(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json',
  ) as Record<string, number>;

  const bundle = await readFile(bundleFile, 'utf8');
  // A name before a colon and a number is the glyph map's own entry, and no use of the icon.
  const named = new Set(bundle.match(/(?<=["'`])[a-z\d-]+(?=["'`](?!:\d))/g));
  const used = Object.entries(glyphs).filter(([name]) => named.has(name));
  const text = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
  const font = await subsetFont(await readFile(fontFile), text);

  // Browsers keep the font for good, so other glyphs need another name.
  const name = `MaterialCommunityIcons.${createHash('md5').update(font).digest('hex')}.ttf`;
  await rm(fontFile);
  await writeFile(join(dirname(fontFile), name), font);
  await writeFile(bundleFile, bundle.replaceAll(basename(fontFile), name));
}

/** The worker holds the app's own files only. Stored work is in IndexedDB, which it never opens. */
async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(output, 'sw.js'),
    globDirectory: output,
    globPatterns: ['**/*.{html,js,json,ttf,png}'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    navigateFallback: 'index.html',
    importScripts: ['direct-calls.js', 'notification-tap.js'],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

await exportWithExpo();
await subsetIconFont();
await writeServiceWorker();
await Promise.all((await builtFiles(/\.(html|js|json|ttf)$/)).map(precompress));
console.log(`Built the web app in ${output}`);
