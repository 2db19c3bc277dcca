// A process zone far from UTC exposes code that reads it in place of the locale service's zone.
process.env.TZ = 'Pacific/Auckland';

const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@lodev09',
  '@react-native',
  '@react-navigation',
  'expo',
  'lucide-react-native',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first screen test of a file transpiles React Native's lazily loaded modules.
  testTimeout: 300_000,
  maxWorkers: '100%',
};
