const {readdirSync} = require('node:fs');
const {join} = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// An inlined `require` is a call at every use, which the rules' loops would make thousands of times.
const RULES = join(__dirname, 'rules');
const blockList = Object.fromEntries(
  readdirSync(RULES).map(name => [join(RULES, name), true]),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {inlineRequires: {blockList}},
    }),
  },
});
