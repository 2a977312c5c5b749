const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const RULES = 'data_extraction_rules';
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// A device-only profile must not leave the device, and a pupil's sign-in must not be copied. From
// Android 12, `allowBackup: false` no longer stops a transfer to a new device.
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

async function writeRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, `${RULES}.xml`), RULES_XML);
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
  return config;
}

// Android caps AsyncStorage at 6 MB, which a class tablet would fill within a year.
function raiseCap(config) {
  const { updateAndroidBuildProperty } = AndroidConfig.BuildProperties;
  updateAndroidBuildProperty(config.modResults, 'AsyncStorage_db_size_in_MB', '256');
  return config;
}

module.exports = (config) =>
  withPlugins(config, [
    [withDangerousMod, ['android', writeRules]],
    [withAndroidManifest, nameRules],
    [withGradleProperties, raiseCap],
  ]);
