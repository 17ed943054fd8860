const { CodeGenerator, withMainActivity, withPlugins } = require('expo/config-plugins');
const FILE_KINDS = require('./file-kinds');

const ANDROID_TYPES = [
  'text/*',
  ...Object.keys(FILE_KINDS).filter((type) => !type.startsWith('text/')),
  // What Android and mail programs take .csv, .dxf, .asc, .xyz and .jxl for.
  'application/vnd.ms-excel',
  'application/csv',
  'application/dxf',
  'application/pgp-keys',
  'chemical/x-xyz',
  'image/jxl',
];

// An ending that the system or another app has declared keeps that type, so only "any data" matches them all.
const IOS_TYPES = ['app.circlefit.survey-data', 'public.data'];
const KNOWN_TO_IOS = ['txt', 'csv', 'tsv', 'xml', 'jxl', 'json', 'xlsx', 'ply'];
const INFO_PLIST = {
  // The system then hands over a copy, which needs no permission to read.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Survey data',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: IOS_TYPES,
    },
  ],
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: IOS_TYPES[0],
      UTTypeDescription: 'Survey data',
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: {
        'public.filename-extension': Object.values(FILE_KINDS)
          .flat()
          .filter((ending) => !KNOWN_TO_IOS.includes(ending)),
      },
    },
  ],
};

const RETYPE_TEXT_FILES = `  // expo-sharing drops a file that is shared as text/plain, as every .txt file is.
  private fun retypeTextFile(shared: android.content.Intent?) {
    if (shared != null && shared.action == android.content.Intent.ACTION_SEND &&
      shared.type == "text/plain" && shared.hasExtra(android.content.Intent.EXTRA_STREAM)) {
      shared.setType("application/octet-stream")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    retypeTextFile(intent)
    super.onNewIntent(intent)
  }`;

function keepSharedTextFiles(config) {
  for (const addition of [
    { tag: 'open-with', newSrc: RETYPE_TEXT_FILES, anchor: /class MainActivity/, offset: 1 },
    { tag: 'at-launch', newSrc: '    retypeTextFile(intent)', anchor: /super\.onCreate\(/, offset: 0 },
  ]) {
    const src = config.modResults.contents;
    config.modResults.contents = CodeGenerator.mergeContents({ ...addition, src, comment: '  //' }).contents;
  }
  return config;
}

module.exports = (config) => {
  const view = {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: ANDROID_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
  };
  config.android.intentFilters = [view];
  Object.assign(config.ios.infoPlist, INFO_PLIST);
  return withPlugins(config, [
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ANDROID_TYPES } }],
    [withMainActivity, keepSharedTextFiles],
  ]);
};
