const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Lifts Android's 6 MB ceiling on AsyncStorage, which unlimited history and drafts would reach. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== KEY);
    mod.modResults = [...others, { type: 'property', key: KEY, value: String(megabytes) }];
    return mod;
  });
