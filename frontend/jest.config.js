const path = require('node:path');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const BABEL_CONFIG_FILE = require.resolve('./babel.config');

function createPhoneProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  const [ignoredPackagePattern, ...otherIgnoredPatterns] = preset.transformIgnorePatterns;

  return {
    ...preset,
    displayName: platform,
    // The repository is the root because the tests use the stand-ins in dev/.
    rootDir: REPOSITORY_DIRECTORY,
    roots: ['<rootDir>/frontend'],
    transform: {
      ...preset.transform,
      [SOURCE_FILE_PATTERN]: [transformer, { ...babelOptions, configFile: BABEL_CONFIG_FILE }],
    },
    transformIgnorePatterns: [
      ignoredPackagePattern.replace('(?!(', '(?!(@noble|@notifee|country-flag-icons|'),
      ...otherIgnoredPatterns,
    ],
    // The Node build of axios reaches dev/fakeApi over real sockets.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    setupFiles: [...preset.setupFiles, require.resolve('./tests/support/jest.mocks')],
    setupFilesAfterEnv: [require.resolve('./tests/support/jest.setup')],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: '100%',
  projects: [
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      displayName: 'fakeApi',
      rootDir: REPOSITORY_DIRECTORY,
      roots: ['<rootDir>/dev/fakeApi'],
      transform: { [SOURCE_FILE_PATTERN]: ['babel-jest', { configFile: BABEL_CONFIG_FILE }] },
      transformIgnorePatterns: ['/node_modules/(?!expo/)'],
    },
  ],
};
