import { AndroidConfig, XML } from 'expo/config-plugins';
import { dependencies as reactNativeDependencies } from 'react-native/package.json';
import { existsSync, readFileSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.json', 'app.config.js', 'assets', 'package.json', 'plugins'];

/** Prebuild writes android/ and edits package.json, so it runs on a copy. */
const copyInputs = async (projectDirectory, outputDirectory) => {
  await fs.cp(projectDirectory, outputDirectory, {
    recursive: true,
    filter: (source) => {
      const [topLevelName] = path.relative(projectDirectory, source).split(path.sep);
      return topLevelName === '' || PREBUILD_INPUTS.includes(topLevelName);
    },
  });
  await fs.symlink(
    path.join(projectDirectory, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
};

const readGradleProperties = async (filePath) =>
  Object.fromEntries(
    AndroidConfig.Properties.parsePropertiesFile(await fs.readFile(filePath, 'utf8'))
      .filter(({ type }) => type === 'property')
      .map(({ key, value }) => [key, value]),
  );

/** Returns app/build.gradle with each local script that it applies in place of the `apply` line. */
const readAppBuildScript = (appDirectory) => {
  const readScript = (name) => readFileSync(path.join(appDirectory, name), 'utf8');
  return readScript('build.gradle').replace(/^apply from: "([^"]+)"$/gm, (_, name) =>
    readScript(name),
  );
};

/** Generates the native project in `outputDirectory` and returns its parsed configuration. */
export const prebuildProject = async (projectDirectory, outputDirectory) => {
  await copyInputs(projectDirectory, outputDirectory);
  await runExpo(outputDirectory, ['prebuild', '--platform=android', '--no-install']);

  const androidDirectory = path.join(outputDirectory, 'android');
  const resolveMainPath = (name) => path.join(androidDirectory, 'app/src/main', name);
  const readXml = (name) => XML.readXMLAsync({ path: resolveMainPath(name) });
  return {
    manifest: (await readXml('AndroidManifest.xml')).manifest,
    dataExtractionRules: await readXml('res/xml/data_extraction_rules.xml'),
    fileProviderPaths: await readXml('res/xml/file_system_provider_paths.xml'),
    styles: await readXml('res/values/styles.xml'),
    hasBanner: existsSync(resolveMainPath('res/drawable-xhdpi/tv_banner.png')),
    gradleProperties: await readGradleProperties(path.join(androidDirectory, 'gradle.properties')),
    appBuildScript: readAppBuildScript(path.join(androidDirectory, 'app')),
    hermesCompilerVersion: reactNativeDependencies['hermes-compiler'],
  };
};
