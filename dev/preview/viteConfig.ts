import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const WORKLET_IMPORT_PATTERN =
  /react-native-(reanimated|worklets|gesture-handler|keyboard-controller)/;

const resolve = {
  extensions: [
    ...EXTENSIONS.map(extension => `.web${extension}`),
    ...EXTENSIONS,
    '.json',
  ],
};

/** Some React Native libraries publish JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this transform, an animated style does not track its shared values. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: WORKLET_IMPORT_PATTERN,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, disableSourceMaps: true },
            ],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  return {
    mode,
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: fileURLToPath(new URL('../../.cache/vite', import.meta.url)),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react(), createWorkletsPlugin()],
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    resolve: { ...resolve, alias: { 'react-native': 'react-native-web' } },
    optimizeDeps: { rolldownOptions: { resolve, moduleTypes } },
    build: {
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes },
    },
  };
}
