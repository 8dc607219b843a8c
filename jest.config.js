const { haste } = require('@react-native/jest-preset/jest-preset');

/** Packages that are published as ES modules or with JSX, so Babel has to compile them. */
const COMPILED_PACKAGES = [
  '@dr.pogodin',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'expo-checkbox',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'uuid',
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...haste, defaultPlatform: platform },
    roots: ['<rootDir>/tests'],
    resolver: '<rootDir>/tests/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!${COMPILED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: [buildProject('ios'), buildProject('android')],
  // Jest's default leaves one core idle, which doubles the time on a machine with two.
  maxWorkers: '100%',
  // The first test of a run also pays for compiling React Native.
  testTimeout: 120_000,
};
