const REQUIRED_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MANAGE_EXTERNAL_STORAGE',
  'MODIFY_AUDIO_SETTINGS',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_VIDEO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
  'com.android.alarm.permission.SET_ALARM',
];

// Gradle merges these in from libraries unless the manifest removes them.
const BLOCKED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const OPTIONAL_FEATURES = ['hardware.gamepad', 'hardware.touchscreen', 'software.leanback'];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const APPLICATION_ATTRIBUTES = {
  allowBackup: 'false',
  banner: '@drawable/tv_banner',
  dataExtractionRules: '@xml/data_extraction_rules',
  requestLegacyExternalStorage: 'true',
  usesCleartextTraffic: 'true',
};

const WEBVIEW_META_DATA = { MetricsOptOut: 'true', EnableSafeBrowsing: 'false' };

const SIGNING_VARIABLES = {
  storeFile: 'SNUG_KEYSTORE_FILE',
  storePassword: 'SNUG_KEYSTORE_PASSWORD',
  keyAlias: 'SNUG_KEY_ALIAS',
  keyPassword: 'SNUG_KEY_PASSWORD',
};

const getName = (element) => element.$['android:name'];
const findAttributes = (elements, name) => elements?.find((item) => getName(item) === name)?.$;

// Each function below returns [requirement, isMet] pairs.

const checkPermissions = (manifest) => {
  const elements = manifest['uses-permission'];
  const isRemoved = (element) => element.$['tools:node'] === 'remove';
  const getShortName = (element) => getName(element).replace('android.permission.', '');
  const declared = elements.filter((element) => !isRemoved(element)).map(getShortName);
  const removed = elements.filter(isRemoved).map(getShortName);
  const legacyRead = findAttributes(elements, 'android.permission.READ_EXTERNAL_STORAGE');
  return [
    ...REQUIRED_PERMISSIONS.map((name) => [`${name} is declared`, declared.includes(name)]),
    ...BLOCKED_PERMISSIONS.map((name) => [`${name} is blocked`, removed.includes(name)]),
    ...declared.map((name) => [`${name} is on the allowlist`, REQUIRED_PERMISSIONS.includes(name)]),
    ['READ_EXTERNAL_STORAGE has maxSdkVersion 32', legacyRead?.['android:maxSdkVersion'] === '32'],
  ];
};

const checkFeatures = (manifest) =>
  OPTIONAL_FEATURES.map((name) => [
    `android.${name} is declared optional`,
    findAttributes(manifest['uses-feature'], `android.${name}`)?.['android:required'] === 'false',
  ]);

const checkApplication = (application) => [
  ...Object.entries(APPLICATION_ATTRIBUTES).map(([name, value]) => [
    `android:${name} is ${value}`,
    application.$[`android:${name}`] === value,
  ]),
  ...Object.entries(WEBVIEW_META_DATA).map(([name, value]) => {
    const attributes = findAttributes(application['meta-data'], `android.webkit.WebView.${name}`);
    return [`WebView ${name} is ${value}`, attributes?.['android:value'] === value];
  }),
  [
    'AudioControlsService is the only service',
    application.service?.map(getName).join() === 'expo.modules.audio.service.AudioControlsService',
  ],
];

const checkActivity = (activity) => {
  const categories = activity['intent-filter'].flatMap(({ category = [] }) =>
    category.map(getName),
  );
  const configChanges = activity.$['android:configChanges'].split('|');
  const orientation = activity.$['android:screenOrientation'] ?? 'unspecified';
  return [
    ...['LAUNCHER', 'LEANBACK_LAUNCHER'].map((name) => [
      `MainActivity has the ${name} category`,
      categories.includes(`android.intent.category.${name}`),
    ]),
    ...['keyboard', 'navigation', 'orientation', 'uiMode'].map((name) => [
      `configChanges includes ${name}`,
      configChanges.includes(name),
    ]),
    ['screenOrientation is unspecified', orientation === 'unspecified'],
    ['picture-in-picture is off', activity.$['android:supportsPictureInPicture'] !== 'true'],
  ];
};

const checkResources = ({ dataExtractionRules, fileProviderPaths, hasBanner }) => [
  ...['cloud-backup', 'device-transfer'].map((section) => {
    const exclusions = dataExtractionRules['data-extraction-rules'][section]?.[0].exclude ?? [];
    const isExcluded = (domain) =>
      exclusions.some(({ $ }) => $.domain === domain && $.path === '.');
    return [`${section} excludes every domain`, BACKUP_DOMAINS.every(isExcluded)];
  }),
  ...['storage/', 'mnt/'].map((path) => [
    `the FileProvider covers /${path}`,
    fileProviderPaths.paths['root-path']?.some(({ $ }) => $.path === path),
  ]),
  ['the TV banner image exists', hasBanner],
];

const checkTheme = (styles) => {
  const { item: items } = styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  const highlight = items.find(({ $ }) => $.name === 'android:defaultFocusHighlightEnabled');
  return [["Android's focus highlight is off", highlight?._ === 'false']];
};

const checkReleaseSigning = (buildScript) => {
  // Gradle uses the last assignment, and the template's is the debug key.
  const lastAssignment = buildScript.match(/^.*\bsigningConfig\b.*$/gm).at(-1);
  return [
    [
      'a release is not signed with the debug key',
      lastAssignment === 'android.buildTypes.release.signingConfig = releaseSigning',
    ],
    ...Object.entries(SIGNING_VARIABLES).map(([property, name]) => [
      `the release ${property} comes from ${name}`,
      new RegExp(`releaseSigning.${property} = .*getenv\\('${name}'\\)`).test(buildScript),
    ]),
    [
      'a release build fails without its signing values',
      /preReleaseBuild.*\s+throw new GradleException/.test(buildScript),
    ],
  ];
};

/** A runtime runs the bytecode of any compiler from its own release line. */
const checkHermesRuntime = (buildScript, compilerVersion) => {
  const [, runtimeLine, runtimePatch] = /hermes-android:(\d+\.\d+)\.(\d+)/.exec(buildScript) ?? [];
  const [, compilerLine, compilerPatch] = /(\d+\.\d+)\.(\d+)/.exec(compilerVersion);
  return [
    [
      "hermesRuntime.gradle names a later patch release of React Native's Hermes",
      runtimeLine === compilerLine && Number(runtimePatch) > Number(compilerPatch),
    ],
  ];
};

const checkGradleProperties = (properties) => [
  ['armeabi-v7a is built', properties.reactNativeArchitectures.split(',').includes('armeabi-v7a')],
  ['Hermes is enabled', properties.hermesEnabled === 'true'],
  ['edge-to-edge is enabled', properties.edgeToEdgeEnabled === 'true'],
  // Expo derives error codes such as ERR_PICKER_CANCELLED from class names, which R8 renames.
  ['minification is off', properties['android.enableMinifyInReleaseBuilds'] !== 'true'],
];

/** Returns a message for each requirement that `project`, from `prebuildProject`, does not meet. */
export const findProjectProblems = (project) => {
  const [application] = project.manifest.application;
  return [
    ...checkPermissions(project.manifest),
    ...checkFeatures(project.manifest),
    ...checkApplication(application),
    ...checkActivity(application.activity.find((item) => getName(item) === '.MainActivity')),
    ...checkResources(project),
    ...checkTheme(project.styles),
    ...checkReleaseSigning(project.appBuildScript),
    ...checkHermesRuntime(project.appBuildScript, project.hermesCompilerVersion),
    ...checkGradleProperties(project.gradleProperties),
  ]
    .filter(([, isMet]) => !isMet)
    .map(([requirement]) => `Unmet requirement: ${requirement}`);
};
