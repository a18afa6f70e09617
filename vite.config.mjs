import babel from '@babel/core';
import {defineConfig} from 'vite';

const SOURCES = ['.tsx', '.ts', '.jsx', '.mjs', '.js'];
const extensions = [...SOURCES.map(end => `.web${end}`), ...SOURCES, '.json'];

function hasWorklets(code, id) {
  return id.includes('node_modules')
    ? /react-native-(reanimated|worklets)\//.test(id) &&
        code.includes('worklet')
    : code.includes('react-native-reanimated');
}

/** Without this Babel step, Reanimated's animations freeze with no error. */
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    if (!/\.[jt]sx?$/.test(id) || !hasWorklets(code, id)) {
      return null;
    }
    const result = await babel.transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      parserOpts: {plugins: ['jsx', 'typescript']},
      plugins: ['react-native-worklets/plugin'],
    });
    return {code: result.code, map: null};
  },
};

// React Native's libraries ship JSX in plain .js files.
const moduleTypes = {'.js': 'jsx'};

export default defineConfig(({mode}) => {
  const define = {global: 'globalThis', __DEV__: String(mode !== 'production')};
  return {
    root: 'web',
    base: './',
    plugins: [worklets],
    define,
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      extensions,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [worklets],
        resolve: {extensions},
        transform: {define},
      },
    },
    build: {
      outDir: '../dist/web',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes,
        onLog(level, log, report) {
          if (log.code !== 'MODULE_LEVEL_DIRECTIVE') {
            report(level, log);
          }
        },
      },
    },
  };
});
