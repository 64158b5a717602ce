import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { requirePublisher } from '../../scripts/config/require-publisher.cjs';
import { copyProject } from '../support/project-copy.js';

const { build: profiles } = JSON.parse(readFileSync('eas.json', 'utf8'));
const envOf = (name) => (name ? { ...envOf(profiles[name].extends), ...profiles[name].env } : {});

let project;
beforeAll(() => (project = copyProject()));
afterAll(() => project.remove());

const read = (path) => readFileSync(join(project.root, path), 'utf8');
const json = async (program, args, env) => JSON.parse(await project.run(program, [...args, '--json'], env));
const introspect = (env) => json('expo', ['config', '--type', 'introspect'], env);

// The template inside the expo package keeps this off the network.
const prebuild = (env) =>
  project.run('expo', ['prebuild', '--no-install', '--template', resolve('node_modules/expo/template.tgz')], env);

describe('the introspected config', () => {
  let infoPlist, manifest;
  beforeAll(async () => {
    const { ios, android } = (await introspect(envOf('production')))._internal.modResults;
    ({ infoPlist } = ios);
    ({ manifest } = android.manifest);
  });

  test('asks Android for the network, haptics and audio playback only', () => {
    const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(kept.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
    expect(manifest.application[0].service).toBeUndefined();
  });

  // Apple's upload check goes by what is linked: the picker holds camera code, and the player holds a recorder.
  test('tells iOS, in every language, what it does with photos, the camera and the microphone', () => {
    const { locales } = JSON.parse(read('app.json')).expo;
    const keys = ['NSCameraUsageDescription', 'NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'];
    for (const { ios } of Object.values(locales)) expect(Object.keys(ios).sort()).toEqual(keys);

    const purposes = Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')));
    // The local network is the development client's, whose build step removes it from a release.
    expect(purposes).toEqual({ ...locales.en.ios, NSLocalNetworkUsageDescription: expect.any(String) });
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('uses the scene life cycle on iOS', () => {
    const [scene] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
  });

  // Expo adds a scheme only to an activity that is still `singleTask`.
  test('launches as singleTop on Android, and keeps its links', () => {
    const [activity] = manifest.application[0].activity;
    expect(activity.$['android:launchMode']).toBe('singleTop');
    const schemes = activity['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    expect(schemes).toEqual(['rhymesearch', 'exp+rhyme-search']);
  });

  test('turns backup off', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_backup',
    });
  });

  test('declares four languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'de', 'fr', 'nl']);
    expect(manifest.application[0].$['android:localeConfig']).toBe('@xml/locales_config');
  });
});

describe('a production build', () => {
  const ON_EAS = { ...envOf('production'), EAS_BUILD_PROFILE: 'production' };
  const PUBLISHER = {
    EXPO_PUBLIC_DEVELOPER: 'Example',
    EXPO_PUBLIC_CONTACT: 'privacy@example.org',
    EXPO_PUBLIC_PRIVACY_URL: 'https://example.org/privacy',
  };

  test.each([
    ['on EAS', () => prebuild(ON_EAS)],
    ['when bundled locally', () => project.run('expo', ['export', '--platform', 'android'], envOf('production'))],
  ])('fails %s without a developer, a contact and a policy', async (_, build) => {
    await expect(build()).rejects.toThrow(new RegExp(Object.keys(PUBLISHER).join('[^]*')));
  });

  test('goes ahead with them', async () => {
    expect(await json('expo', ['config'], { ...ON_EAS, ...PUBLISHER })).toMatchObject({ slug: 'rhyme-search' });
  });

  test.each([
    ['EXPO_PUBLIC_DEVELOPER', ' '],
    ['EXPO_PUBLIC_CONTACT', 'later'],
    ['EXPO_PUBLIC_PRIVACY_URL', 'example.org/privacy'],
  ])('does not take %s="%s"', (name, value) => {
    expect(() => requirePublisher({ ...PUBLISHER, [name]: value })).toThrow(name);
  });
});

describe('the billing module', () => {
  /** Whether autolinking finds the module when it is given the search path, if any, in each generated project. */
  async function findLinks() {
    const searches = [
      ['apple', 'ios', /use_expo_modules!\(searchPaths: \[File.expand_path\('(.+?)'/.exec(read('ios/Podfile'))],
      ['android', 'android', /searchPaths = \[new File\(rootDir, '(.+?)'/.exec(read('android/settings.gradle'))],
    ];
    return Promise.all(
      searches.map(async ([platform, folder, match]) => {
        const paths = match ? [join(project.root, folder, match[1])] : [];
        const { modules } = await json('expo-modules-autolinking', ['resolve', '--platform', platform, ...paths]);
        return JSON.stringify(modules).includes('StoreBillingModule');
      }),
    );
  }

  test('is asked for by the two store profiles alone', () => {
    const selling = Object.keys(profiles).filter((name) => envOf(name).EXPO_PUBLIC_STORE === 'native');
    expect(selling).toEqual(['sandbox', 'production']);
  });

  test('is linked by a production prebuild, and unlinked again by a development one', async () => {
    await prebuild(envOf('production'));
    expect(await findLinks()).toEqual([true, true]);
    expect(read('android/app/src/main/res/xml/no_backup.xml')).toMatch(/<device-transfer>[^]*domain="database"/);

    await prebuild(envOf('development'));
    expect(await findLinks()).toEqual([false, false]);
  });
});

test.each([
  ['by default', []],
  ['beside the billing module', ['api/billing']],
])('autolinking finds every part of the module that keeps shortcut taps %s', async (_, searchPaths) => {
  async function findOn(platform) {
    const { modules } = await json('expo-modules-autolinking', ['resolve', '--platform', platform, ...searchPaths]);
    return modules.find(({ packageName }) => packageName === 'shortcut-taps');
  }
  const [apple, android] = await Promise.all([findOn('apple'), findOn('android')]);
  expect(apple).toMatchObject({
    modules: [{ class: 'ShortcutTapsModule' }],
    appDelegateSubscribers: ['ShortcutTapsSubscriber'],
  });
  expect(android.projects).toMatchObject([
    {
      modules: [{ classifier: 'expo.modules.shortcuttaps.ShortcutTapsModule' }],
      packages: ['expo.modules.shortcuttaps.ShortcutTapsPackage'],
    },
  ]);
});

describe('Firebase', () => {
  async function findFirebase(env) {
    const [config, { dependencies }] = await Promise.all([
      json('expo', ['config'], env),
      json('expo-modules-autolinking', ['react-native-config', '--platform', 'android'], env),
    ]);
    return {
      hasPlugin: config.plugins.includes('@react-native-firebase/crashlytics'),
      isLinked: '@react-native-firebase/crashlytics' in dependencies,
    };
  }

  test('is left out until both of its files are there, in the project or where EAS put them', async () => {
    project.write('google-services.json', '{}');
    expect(await findFirebase()).toEqual({ hasPlugin: false, isLinked: false });

    project.write('from-eas.plist', '');
    const env = { GOOGLE_SERVICE_INFO_PLIST: join(project.root, 'from-eas.plist') };
    expect(await findFirebase(env)).toEqual({ hasPlugin: true, isLinked: true });
  });

  test('is started by an app delegate that leaves React Native to the scene', async () => {
    project.write('google-services.json', '{}');
    project.write('from-eas.plist', '<plist version="1.0"><dict></dict></plist>');
    await prebuild({ GOOGLE_SERVICE_INFO_PLIST: join(project.root, 'from-eas.plist') });

    const appDelegate = read('ios/RhymeSearch/AppDelegate.swift');
    expect(appDelegate).toContain('FirebaseApp.configure()');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
    expect(JSON.parse(read('ios/Podfile.properties.json'))['ios.useFrameworks']).toBe('static');
  });

  test('collects nothing by itself', () => {
    expect(JSON.parse(read('firebase.json'))['react-native']).toMatchObject({
      app_data_collection_default_enabled: false,
      crashlytics_auto_collection_enabled: false,
    });
  });
});
