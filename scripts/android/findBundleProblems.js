// Startup time and memory on a 1 GB box grow with the bundle.
export const MAXIMUM_BUNDLE_BYTES = 8_000_000;

const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

const isToolingSource = (source) =>
  TOOLING_DIRECTORIES.some((directory) => source.startsWith(`/${directory}/`));

/**
 * Returns a message for each defect of the bundle. `sources` are the source map's module paths,
 * which start with a slash and are relative to the project directory.
 */
export const findBundleProblems = ({ sizeBytes, sources }, devDependencyNames) => {
  const problems = [
    ...sources.filter(isToolingSource).map((source) => `The bundle contains ${source}`),
    ...devDependencyNames
      .filter((name) => sources.some((source) => source.includes(`/node_modules/${name}/`)))
      .map((name) => `The bundle contains the devDependency ${name}`),
  ];
  // With another path format, the checks above would pass for any bundle.
  if (!sources.includes('/index.js')) {
    problems.push('The source map does not list /index.js');
  }
  if (sizeBytes >= MAXIMUM_BUNDLE_BYTES) {
    problems.push(`The bundle has ${sizeBytes} bytes; it must be under ${MAXIMUM_BUNDLE_BYTES}`);
  }
  return problems;
};
