const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withInfoPlist } = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const excludeAll = (section) =>
  [`  <${section}>`, ...DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`), `  </${section}>`].join(
    '\n',
  );

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
${excludeAll('cloud-backup')}
${excludeAll('device-transfer')}
</data-extraction-rules>
`;

function writeRules(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'no_backup.xml'), RULES);
  return mod;
}

// From Android 12, `allowBackup: false` stops cloud backup but not device transfer. Only these rules do.
function pointAtRules(mod) {
  AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] = '@xml/no_backup';
  return mod;
}

function excludeStorageOnIos(mod) {
  mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
  return mod;
}

/** Keeps the writer's data out of both systems' cloud backup and device transfer. */
module.exports = (config) => {
  config.android = { ...config.android, allowBackup: false };
  config = withDangerousMod(config, ['android', writeRules]);
  config = withAndroidManifest(config, pointAtRules);
  return withInfoPlist(config, excludeStorageOnIos);
};
