// West of Greenwich, with daylight saving: a day read in UTC by mistake shows.
process.env.TZ = 'America/Los_Angeles';

const untranspiled = [
  '@?react-native[^/]*',
  '@react-navigation',
  'double-metaphone',
  'react-error-boundary',
  'syllable',
  'yaml',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{js,ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/release/'],
  modulePathIgnorePatterns: ['<rootDir>/bench/'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};
