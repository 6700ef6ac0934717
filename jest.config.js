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
  moduleNameMapper: {
    // As Metro resolves it. The worklets in its compiled copy don't run.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testMatch: ['<rootDir>/test/**/*.test.{js,ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/test/release/'],
  modulePathIgnorePatterns: ['<rootDir>/bench/'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};
