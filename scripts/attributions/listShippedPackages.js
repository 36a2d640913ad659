// Expo and React Native list their build tools as dependencies. Those run only on the build machine.
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|config-plugins|fingerprint|image-utils|env|metro|metro-config|plist)$/,
  /^@expo\/(local-build-cache-provider|prebuild-config|require-utils|schema-utils|spawn-async)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^(babel-|metro-(?!runtime$))/,
  /^(commander|expo-modules-autolinking|hermes-compiler|tinyglobby|yargs)$/,
];

const isBuildTool = (name) => BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name));

/** Resolves `name` from the lockfile entry at `parentPath` as Node does, nearest directory first. */
const resolvePackagePath = (packages, parentPath, name) => {
  const packagePath = `${parentPath && `${parentPath}/`}node_modules/${name}`;
  if (packagePath in packages) {
    return packagePath;
  }
  if (parentPath === '') {
    throw new Error(`The lockfile has no entry for dependency "${name}"`);
  }
  const ancestorPath = parentPath.slice(0, Math.max(0, parentPath.lastIndexOf('/node_modules/')));
  return resolvePackagePath(packages, ancestorPath, name);
};

/** Returns `{ path, name, version, licence }` for each runtime package of `lockfile`, by name. */
export const listShippedPackages = ({ packages }) => {
  // A Set visits the entries that are added while it is iterated.
  const packagePaths = new Set(['']);
  for (const parentPath of packagePaths) {
    Object.keys(packages[parentPath].dependencies ?? {})
      .filter((name) => !isBuildTool(name))
      .forEach((name) => packagePaths.add(resolvePackagePath(packages, parentPath, name)));
  }
  packagePaths.delete('');

  return [...packagePaths]
    .map((path) => {
      const { name = path.split('node_modules/').at(-1), version, license } = packages[path];
      return { path, name, version, licence: license };
    })
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
};
