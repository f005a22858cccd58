import { fileURLToPath } from 'node:url'
import { transformAsync } from '@babel/core'

// Libraries ship their browser builds as *.web.js.
const EXTENSIONS = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.jsx', '.ts', '.tsx', '.json']

// react-native-toast-message ships JSX in .js files; the icon library has a guarded require of expo-font.
const ROLLDOWN_OPTIONS = { moduleTypes: { '.js': 'jsx' }, external: ['expo-font'] }

// Babel is slow, so it runs only on the app's files that can contain a worklet.
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.jsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/
    },
    async handler (source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]]
      })
      return { code, map }
    }
  }
}

/** Returns the preview's Vite configuration. `mode` is 'development' or 'production'. */
export function createViteConfig ({ mode, apiUrl }) {
  return {
    mode,
    configFile: false,
    envDir: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    logLevel: 'warn',
    plugins: [workletsPlugin],
    define: {
      global: 'globalThis',
      __DEV__: String(mode === 'development'),
      'process.env.JEST_WORKER_ID': 'undefined',
      'import.meta.env.API_URL': JSON.stringify(apiUrl)
    },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    optimizeDeps: {
      // Pre-bundling would separate SQLite's loader from its .wasm file.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { ...ROLLDOWN_OPTIONS, resolve: { extensions: EXTENSIONS } }
    },
    worker: { format: 'es' },
    build: { rolldownOptions: ROLLDOWN_OPTIONS, minify: false, reportCompressedSize: false }
  }
}
