const { mkdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const esbuild = require('esbuild');

const WEBVIEW_VERSIONS = require('../services/games/page/webViewVersions.json');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const GAME_PAGE_PATH = path.join(ROOT_DIRECTORY, 'assets/generated/game-page.html');
// Android 10's own WebView. Cores need a later one, but the original games do not.
const TARGET = `chrome${WEBVIEW_VERSIONS.page}`;
// The WebView of Android 7, the oldest that Snug installs on.
const VERSION_CHECK_TARGET = 'chrome51';

const buildBundle = async (entryPoint, options) => {
  const { outputFiles } = await esbuild.build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    target: TARGET,
    write: false,
    logLevel: 'error',
    ...options,
  });
  return outputFiles[0].text;
};

// Neither the page nor a worker has a URL of its own to resolve imports against.
const SCRIPT_OPTIONS = { format: 'iife', define: { 'import.meta.url': 'self.location.href' } };

/** Returns libarchive.js's worker with its wasm inlined, which esbuild does not do for `new URL`. */
const bundleArchiveWorker = async () => {
  const [script, wasmBase64] = await Promise.all([
    buildBundle('libarchive.js/dist/worker-bundle.js', {
      ...SCRIPT_OPTIONS,
      external: ['module'],
      // Rewritten `?.()` calls break the worker's proxies. Every WebView that can run a core has them.
      supported: { 'optional-chain': true },
    }),
    readFile(require.resolve('libarchive.js/dist/libarchive.wasm'), 'base64'),
  ]);
  return script.replace(
    'new URL("libarchive.wasm"',
    `new URL("data:application/octet-stream;base64,${wasmBase64}"`,
  );
};

/** Returns the game page as one self-contained HTML document. */
const createGamePageHtml = async () => {
  const [template, style, versionCheck, script, archiveWorker] = await Promise.all([
    readFile(path.join(ROOT_DIRECTORY, 'webview/page.html'), 'utf8'),
    buildBundle('webview/page.css', { loader: { '.ttf': 'dataurl' } }),
    buildBundle('webview/reportOutdatedWebView.js', {
      format: 'iife',
      target: VERSION_CHECK_TARGET,
    }),
    buildBundle('webview/main.js', { ...SCRIPT_OPTIONS, loader: { '.ttf': 'dataurl' } }),
    bundleArchiveWorker(),
  ]);
  const elements = {
    style: `<style>${style}</style>`,
    versionCheck: `<script>${versionCheck}</script>`,
    script: `<script>${script}</script>`,
    archiveWorker: `<script id="archive-worker" type="text/plain">${archiveWorker}</script>`,
  };
  return template.replace(/<!-- inline:(\w+) -->/g, (comment, name) => elements[name]);
};

/** Writes the game page to `outputPath` and returns that path. */
const buildGamePage = async (outputPath = GAME_PAGE_PATH) => {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, await createGamePageHtml());
  return outputPath;
};

if (require.main === module) buildGamePage();

module.exports = { buildGamePage, createGamePageHtml };
