const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** These ship untranspiled source. */
const SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'standard-navigation',
  'color',
];

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/test/app/support/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${SOURCE_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/server/**/*.test.ts'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
