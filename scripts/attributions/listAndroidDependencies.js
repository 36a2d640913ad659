import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUILD_SCRIPT_PATHS = ['android/build.gradle', 'android/build.gradle.kts'];

// Only these configurations reach the APK. A Kotlin script may quote their names.
const CONFIGURATION = String.raw`^\s*"?(?:api|implementation|release\w+|runtimeOnly)"?[ (]+`;
const COORDINATE_PATTERN = new RegExp(String.raw`${CONFIGURATION}["']([\w.-]+):`, 'gm');
const CATALOGUE_ALIAS_PATTERN = new RegExp(String.raw`${CONFIGURATION}libs\.([\w.]+)`, 'gm');

const listCaptures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

/** Returns the Maven group of each dependency that `buildScript` names by its coordinates. */
export const listMavenGroups = (buildScript) => listCaptures(buildScript, COORDINATE_PATTERN);

/** React Native's own script names aliases of its version catalogue, and it compiles C++ too. */
const listReactNativeDependencies = (directory) => {
  const readText = (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8');
  const catalogue = readText('gradle/libs.versions.toml');
  const findGroup = (alias) =>
    new RegExp(`^${alias.replaceAll('.', '-')} = { module = "([^:]+):`, 'm').exec(catalogue)[1];
  const aliases = listCaptures(readText('ReactAndroid/build.gradle.kts'), CATALOGUE_ALIAS_PATTERN);
  return [
    ...aliases.map(findGroup),
    ...readdirSync(path.join(directory, 'ReactAndroid/src/main/jni/third-party')),
  ];
};

/**
 * Returns the Maven groups that the `packages` of `listShippedPackages` declare, and the names of
 * React Native's C++ libraries. It does not see what those depend on in turn.
 */
export const listAndroidDependencies = (projectDirectory, packages) => {
  const moduleGroups = packages
    .flatMap((entry) =>
      BUILD_SCRIPT_PATHS.map((scriptPath) => path.join(projectDirectory, entry.path, scriptPath)),
    )
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => listMavenGroups(readFileSync(filePath, 'utf8')));
  const reactNativeDirectory = path.join(projectDirectory, 'node_modules/react-native');
  return [...new Set([...moduleGroups, ...listReactNativeDependencies(reactNativeDirectory)])];
};
