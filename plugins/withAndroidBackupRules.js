const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

// Android copies only what is included. The tokens stay out, because their Keystore key never leaves the phone.
const SQLITE_DIRECTORY = { $: { domain: 'file', path: 'SQLite' } };
const ASYNC_STORAGE_DATABASE = { $: { domain: 'database', path: 'RKStorage' } };
const PHOTO_DIRECTORY = { $: { domain: 'file', path: 'photos' } };

/** Photos would exceed the 25 MB quota, above which Android uploads nothing at all. */
const CLOUD_RULES = { include: [SQLITE_DIRECTORY, ASYNC_STORAGE_DATABASE] };
const DEVICE_TRANSFER_RULES = { include: [SQLITE_DIRECTORY, ASYNC_STORAGE_DATABASE, PHOTO_DIRECTORY] };

const RULE_RESOURCES = [
  // Android 11 and older.
  { attribute: 'android:fullBackupContent', name: 'backup_rules', xml: { 'full-backup-content': CLOUD_RULES } },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': CLOUD_RULES, 'device-transfer': DEVICE_TRANSFER_RULES } },
  },
];

async function writeRuleResources(modConfig) {
  const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  for (const { name, xml } of RULE_RESOURCES) {
    await XML.writeXMLAsync({ path: path.join(outputDirectory, `${name}.xml`), xml });
  }
  return modConfig;
}

function setRuleAttributes(modConfig) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
  for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
  return modConfig;
}

/** Replaces expo-secure-store's rules, which omit the database: without an account, a new phone would start empty. */
module.exports = function withAndroidBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', writeRuleResources]), setRuleAttributes);
};
