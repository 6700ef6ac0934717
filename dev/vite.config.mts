import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];

/** Libraries' own web files come first. */
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

/** React Native libraries ship JSX in `.js` files. */
const moduleTypes = {'.js': 'jsx'} as const;

/** Reanimated needs the same Babel step here that Metro gives it. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.[jt]sx?$/, exclude: /\/\.vite\//},
      code: /['"]worklet['"]|react-native-reanimated/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [worklets],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  oxc: {jsx: {runtime: 'automatic'}},
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions}, moduleTypes, plugins: [worklets]},
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      output: {
        // A file of its own is read alongside the code. A phone has both as bytecode.
        codeSplitting: {
          groups: [{name: 'catalogue', test: /assets.catalogue/}],
        },
      },
      checks: {moduleLevelDirective: false, bundlerTimings: false},
    },
  },
  server: {host: '127.0.0.1'},
}));
