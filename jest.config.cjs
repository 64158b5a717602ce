const [expoPackages, ...otherIgnored] = require('jest-expo/jest-preset').transformIgnorePatterns;

const ES_MODULE_PACKAGES =
  'p-limit|yocto-queue|immer|react-redux|@reduxjs|htmlparser2|entities|dom(?:handler|utils|elementtype|-serializer)';

const nodeProject = {
  displayName: 'Node',
  testMatch: ['<rootDir>/tests/{api,scripts}/**/*.test.js'],
  setupFiles: ['<rootDir>/tests/support/abort-signal.js'],
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
};

const phoneProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/app/**/*.test.js'],
  setupFiles: ['<rootDir>/tests/support/native-modules.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/stand-in/jest.js'],
  transformIgnorePatterns: [expoPackages.replace('.pnpm|', `.pnpm|${ES_MODULE_PACKAGES}|`), ...otherIgnored],
  moduleNameMapper: {
    // The presets have no working XMLHttpRequest, so requests reach the stand-in through Node's HTTP client.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
});

module.exports = {
  testTimeout: 120000, // The first render compiles the whole app when the cache is cold.
  projects: [nodeProject, phoneProject('ios'), phoneProject('android')],
};
