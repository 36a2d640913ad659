import { getFileName, removeFileExtension } from '../../utils/filePaths';
import { rethrowAs } from '../PageError';
import { readBytes } from '../readUri';
import { checkCoreSupport } from './checkCoreSupport';
import { createCoreFileSystem } from './createCoreFileSystem';
import { readUserFile } from './gameFiles';
import { loadCartridge } from './loadCartridge';
import { loadDiscs } from './loadDiscs';
import {
  formatSettings,
  getRetroArchArguments,
  getRetroArchFiles,
  ROM_DIRECTORY,
  SAVE_DIRECTORY,
  SYSTEM_DIRECTORY,
} from './retroArchFiles';
import { getSystemProfile } from './systemProfiles';

const SAVE_EXTENSION = '.srm';

const loadScript = (uri) =>
  new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = uri;
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Cannot load ${uri}`));
    document.head.append(script);
  });

const instantiateCore = async ({ name, scriptUri, wasmUri }, moduleOptions) => {
  try {
    const [wasmBinary] = await Promise.all([readBytes(wasmUri), loadScript(scriptUri)]);
    return await window.EJS_Runtime({ ...moduleOptions, wasmBinary, noInitialRun: true });
  } catch (error) {
    // Checked only after a failure, to keep the probes off the start time.
    checkCoreSupport({ name, isLegacyBuild: true });
    return rethrowAs(error instanceof RangeError ? 'coreCrashed' : 'coreUnreadable')(error);
  }
};

/** Loads a core with its game, and runs RetroArch's `main`. No frame has run when it resolves. */
export const bootCore = async ({ game, batterySave, moduleOptions, onReadError }) => {
  const profile = getSystemProfile(game);
  const [core, entries, biosBytes] = await Promise.all([
    instantiateCore(game.core, {
      ...moduleOptions,
      getSavExt: () => SAVE_EXTENSION,
      callbacks: {
        setupCoreSettingFile: (path) =>
          fileSystem.writeFile(path, formatSettings(profile.coreOptions)),
      },
    }),
    profile.usesDiscs ? loadDiscs(game.files) : loadCartridge(game.files[0], profile),
    game.bios && readUserFile(game.bios),
  ]);

  const fileSystem = createCoreFileSystem(core.FS, onReadError);
  for (const [path, text] of Object.entries(getRetroArchFiles(profile))) {
    fileSystem.writeFile(path, text);
  }
  for (const { path, file, bytes, text } of entries) {
    if (file) fileSystem.mountFile(`${ROM_DIRECTORY}/${path}`, file);
    else fileSystem.writeFile(`${ROM_DIRECTORY}/${path}`, bytes ?? text);
  }
  if (biosBytes) {
    const biosName = getFileName(game.bios.name).toLowerCase();
    fileSystem.writeFile(`${SYSTEM_DIRECTORY}/${biosName}`, biosBytes);
  }
  const romName = entries[0].path;
  if (batterySave) {
    const saveName = removeFileExtension(romName) + SAVE_EXTENSION;
    fileSystem.writeFile(`${SAVE_DIRECTORY}/${saveName}`, batterySave);
  }

  try {
    core.callMain(getRetroArchArguments(profile, `${ROM_DIRECTORY}/${romName}`));
  } catch (error) {
    checkCoreSupport({ name: game.core.name, isLegacyBuild: false });
    rethrowAs('invalidRom', { fileName: getFileName(game.files[0].name) })(error);
  }
  return { core, fileSystem };
};
