const { availableParallelism } = require('node:os');

const babel = {
  presets: ['babel-preset-expo'],
  plugins: ['@babel/plugin-transform-dynamic-import'],
  babelrc: false,
  configFile: false,
};

// These ship ES modules, JSX or Flow, which Jest cannot load as they are.
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@exodus/bytes',
  'gemoji',
  'github-slugger',
  'jschardet',
  'lucide-react-native',
  'marked',
  'standard-navigation',
  'uuid',
];

const transforms = (platform) => ({
  transform: {
    '\\.css$': '<rootDir>/test/support/styleSheet.js',
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { ...babel, caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/bench/', '<rootDir>/dev/dist/'],
});

const plain = (name) => ({
  displayName: name,
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  ...transforms('ios'),
});

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
  ...transforms(platform),
});

module.exports = {
  // The default is a single worker on a 2-core machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 120_000,
  projects: [plain('core'), plain('pages'), phone('ios'), phone('android')],
};
