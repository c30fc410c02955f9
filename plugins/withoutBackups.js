const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const RULES_NAME = 'keep_on_device';
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

// From Android 12, allowBackup="false" no longer stops a transfer to another phone.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>
`;

// The database and the photos are both under Documents. Run at each launch, as the mark can lapse.
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var keptOnDevice = URLResourceValues()
    keptOnDevice.isExcludedFromBackup = true
    try? documents.setResourceValues(keptOnDevice)`;

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, `${RULES_NAME}.xml`), EXTRACTION_RULES);
      return mod;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });

const withDocumentsExcluded = (config) =>
  withAppDelegate(config, (mod) => {
    // Throws when the anchor is missing, so a new template cannot drop this unnoticed.
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'keep-on-device',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** Keeps records and photos out of iCloud and Android backups, and out of device transfers. */
module.exports = (config) =>
  withPlugins(config, [withRulesFile, withRulesInManifest, withDocumentsExcluded]);
