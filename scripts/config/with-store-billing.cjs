const { withPodfile, withSettingsGradle } = require('expo/config-plugins');

/** Swaps a line of Expo's template between its two forms, so that a second prebuild can undo the first. */
const choose = (plain, linked, isLinked) => (config) => {
  const contents = config.modResults.contents.replace(linked, plain);
  if (!contents.includes(plain)) throw new Error(`Store billing: ${config.modResults.path} no longer has "${plain}"`);
  config.modResults.contents = isLinked ? contents.replace(plain, linked) : contents;
  return config;
};

/** Autolinking does not look in api/billing by itself. This sends it there, in the builds that sell Pro. */
module.exports = (config, { isLinked }) => {
  const pods = choose(
    'use_expo_modules!\n',
    "use_expo_modules!(searchPaths: [File.expand_path('../api/billing', __dir__)])\n",
    isLinked,
  );
  const gradle = choose(
    'expoAutolinking.useExpoModules()',
    "expoAutolinking.searchPaths = [new File(rootDir, '../api/billing').canonicalPath]\nexpoAutolinking.useExpoModules()",
    isLinked,
  );
  return withSettingsGradle(withPodfile(config, pods), gradle);
};
