const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

/** Firebase's two config files, or null unless both are there. EAS gives their paths in file variables. */
function findFirebaseFiles() {
  const inProject = (path) => resolve(__dirname, '../..', path);
  const android = inProject(process.env.GOOGLE_SERVICES_JSON || 'google-services.json');
  const ios = inProject(process.env.GOOGLE_SERVICE_INFO_PLIST || 'GoogleService-Info.plist');
  return existsSync(android) && existsSync(ios) ? { android, ios } : null;
}

module.exports = { findFirebaseFiles };
