const EMAIL = /^[^\s@:]+@[^\s@]+\.[^\s@]+$/;
const WEB_PAGE = /^https:\/\/[^\s/]+\.\S+$/;

const SETTINGS = [
  ['EXPO_PUBLIC_DEVELOPER', 'the developer’s name, as the stores list it', [/\S/]],
  ['EXPO_PUBLIC_CONTACT', 'an email or https address', [EMAIL, WEB_PAGE]],
  ['EXPO_PUBLIC_PRIVACY_URL', 'the https address of the privacy policy', [WEB_PAGE]],
];

/** Throws unless `env` holds what the stores require in the app's privacy text. */
function requirePublisher(env) {
  const wrong = SETTINGS.filter(([name, , forms]) => !forms.some((form) => form.test(env[name] ?? '')));
  if (wrong.length === 0) return;
  const needs = wrong.map(([name, meaning]) => `  ${name}: ${meaning}`);
  throw new Error(['A production build needs these settings (see docs/release.md):', ...needs].join('\n'));
}

module.exports = { requirePublisher };
