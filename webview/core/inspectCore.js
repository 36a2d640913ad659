import { CORES, getRecommendedCoreFileName } from '../../services/games/page/cores';
import { PageError } from '../PageError';

// The cores document no API, so each export that the host calls is checked at import.
const REQUIRED_EXPORTS = [
  'AL',
  'FS',
  'callMain',
  'cwrap',
  'resumeMainLoop',
  '_cmd_savefiles',
  '_get_current_disk',
  '_get_disk_count',
  '_load_state',
  '_save_file_path',
  '_save_state_info',
  '_set_current_disk',
  '_shader_enable',
  '_simulate_input',
  '_toggle_fastforward',
  '_toggle_rewind',
];

const decodeText = (bytes) => new TextDecoder().decode(bytes);

const readManifestField = (members, manifestName, field) => {
  try {
    return String(JSON.parse(decodeText(members.get(manifestName)))[field]);
  } catch (error) {
    throw new PageError('corruptArchive', `Invalid ${field} in ${manifestName}: ${error.message}`);
  }
};

/**
 * Identifies and checks a core from its archive members, a Map of name to bytes. The script is
 * only read as text: it must not run before the user has agreed to trust it.
 */
export const inspectCore = (members) => {
  if ([...members.keys()].some((name) => name.endsWith('.so'))) {
    throw new PageError('androidCore', 'The archive holds a shared library');
  }
  if (!members.has('core.json') || !members.has('build.json')) {
    throw new PageError('notACore', 'The archive lacks core.json or build.json');
  }

  const name = readManifestField(members, 'core.json', 'name');
  const supportedNames = Object.keys(CORES);
  if (!supportedNames.includes(name)) {
    throw new PageError('unsupportedCore', `Unsupported core: ${name}`, {
      coreName: name,
      supportedNames: supportedNames.join(', '),
    });
  }

  const { system } = CORES[name];
  const script = members.get(`${name}_libretro.js`);
  const wasm = members.get(`${name}_libretro.wasm`);
  if (!script || !wasm) throw new PageError('corruptArchive', `${name} lacks its script or wasm`);

  const scriptText = decodeText(script);
  const values = { fileName: getRecommendedCoreFileName(system) };
  if (scriptText.includes('PThread')) {
    throw new PageError('threadedCore', `${name} needs SharedArrayBuffer`, values);
  }
  const missingExports = REQUIRED_EXPORTS.filter((key) => !scriptText.includes(`Module["${key}"]`));
  if (!scriptText.includes('EJS_Runtime')) missingExports.push('EJS_Runtime');
  if (missingExports.length > 0) {
    throw new PageError('missingExports', `${name} lacks ${missingExports.join(', ')}`, values);
  }

  return {
    name,
    system,
    version: readManifestField(members, 'build.json', 'version'),
    isLegacyBuild: scriptText.includes('getContext("webgl"'),
    script,
    wasm,
  };
};
