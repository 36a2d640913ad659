const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withAppBuildGradle,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

const { addMetaDataItemToMainApplication, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

// One APK installs on phones and TVs only if it requires none of these.
const OPTIONAL_FEATURES = [
  'android.hardware.faketouch',
  'android.hardware.gamepad',
  'android.hardware.touchscreen',
  'android.software.leanback',
];

// The top-level directories under which Android mounts internal storage and drives.
const FILE_PROVIDER_ROOTS = ['storage', 'mnt'];

const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const GRADLE_SCRIPT_NAMES = ['releaseSigning.gradle', 'hermesRuntime.gradle'];

/** Replaces any element of the same name, since prebuild may run again on its own output. */
const addNamedElement = (elements = [], name, attributes = {}) => [
  ...elements.filter((element) => element.$['android:name'] !== name),
  { $: { 'android:name': name, ...attributes } },
];

const addTvSupport = (androidManifest) => {
  const { manifest } = androidManifest;
  for (const name of OPTIONAL_FEATURES) {
    manifest['uses-feature'] = addNamedElement(manifest['uses-feature'], name, {
      'android:required': 'false',
    });
  }
  getMainApplicationOrThrow(androidManifest).$['android:banner'] = '@drawable/tv_banner';

  const launcherFilter = getMainActivityOrThrow(androidManifest)['intent-filter'].find(
    ({ action }) => action[0].$['android:name'] === 'android.intent.action.MAIN',
  );
  launcherFilter.category = addNamedElement(
    launcherFilter.category,
    'android.intent.category.LEANBACK_LAUNCHER',
  );
};

/** Connecting a gamepad is a `navigation` change, which would otherwise restart the activity. */
const handleNavigationChanges = (androidManifest) => {
  const attributes = getMainActivityOrThrow(androidManifest).$;
  const changes = new Set([...attributes['android:configChanges'].split('|'), 'navigation']);
  attributes['android:configChanges'] = [...changes].join('|');
};

const configureApplication = (androidManifest) => {
  const application = getMainApplicationOrThrow(androidManifest);
  // Android 10 reads plain paths only with this flag.
  application.$['android:requestLegacyExternalStorage'] = 'true';
  // From Android 12, `allowBackup` no longer covers a transfer to another device.
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  // Without these, the game's WebView contacts Google.
  addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
  addMetaDataItemToMainApplication(
    application,
    'android.webkit.WebView.EnableSafeBrowsing',
    'false',
  );
};

const createDataExtractionRules = () => {
  const createExclusions = () => ({
    exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })),
  });
  return {
    'data-extraction-rules': {
      'cloud-backup': createExclusions(),
      'device-transfer': createExclusions(),
    },
  };
};

/**
 * Overrides the resource of expo-file-system's FileProvider, which covers only private files.
 * "Open in another player" needs content URIs for the user's files too.
 */
const createFileProviderPaths = () => ({
  paths: {
    'files-path': { $: { name: 'expo_files', path: '.' } },
    'cache-path': { $: { name: 'cached_expo_files', path: '.' } },
    'root-path': FILE_PROVIDER_ROOTS.map((name) => ({ $: { name, path: `${name}/` } })),
  },
});

const writeResources = async ({ projectRoot, platformProjectRoot }, bannerPath) => {
  const resolveResource = (name) => path.join(platformProjectRoot, 'app/src/main/res', name);
  await XML.writeXMLAsync({
    path: resolveResource('xml/data_extraction_rules.xml'),
    xml: createDataExtractionRules(),
  });
  await XML.writeXMLAsync({
    path: resolveResource('xml/file_system_provider_paths.xml'),
    xml: createFileProviderPaths(),
  });
  await fs.cp(path.join(projectRoot, bannerPath), resolveResource('drawable-xhdpi/tv_banner.png'));
};

/** Outside TV mode Android tints the focused view, on top of Snug's own focus indicator. */
const disableFocusHighlight = (styles) =>
  AndroidConfig.Styles.assignStylesValue(styles, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'android:defaultFocusHighlightEnabled',
    value: 'false',
    targetApi: '26',
  });

/** Appends each `apply` line that `buildScript` lacks. The paths are relative to android/app/. */
const applyGradleScripts = (buildScript) => {
  const lines = GRADLE_SCRIPT_NAMES.map((name) => `apply from: "../../plugins/${name}"\n`);
  return [buildScript, ...lines.filter((line) => !buildScript.includes(line))].join('\n');
};

/** The Android settings that app.json cannot express. See docs/android.md. */
const withSnugAndroid = (config, { banner }) => {
  config = withAndroidManifest(config, (modConfig) => {
    addTvSupport(modConfig.modResults);
    handleNavigationChanges(modConfig.modResults);
    configureApplication(modConfig.modResults);
    return modConfig;
  });
  config = withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = disableFocusHighlight(modConfig.modResults);
    return modConfig;
  });
  config = withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = applyGradleScripts(modConfig.modResults.contents);
    return modConfig;
  });
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await writeResources(modConfig.modRequest, banner);
      return modConfig;
    },
  ]);
};

module.exports = withSnugAndroid;
