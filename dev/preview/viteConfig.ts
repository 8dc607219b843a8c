import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Connect, InlineConfig, Plugin } from 'vite';
import type { BackendUrls } from '../backend/startBackend';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
/** A library's own web build comes first. The app has no such files. */
const extensions = ['.web.mjs', '.web.js', ...SOURCE_EXTENSIONS];
/** Some React Native libraries publish JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

/** The preview's bundler settings. With `backend`, its server also proxies the API and the inbox. */
export function buildViteConfig(
  mode: 'development' | 'production',
  backend?: BackendUrls,
): InlineConfig {
  return {
    configFile: false,
    root: path.resolve('dev/preview'),
    publicDir: path.resolve('viewer/build'),
    cacheDir: path.resolve('node_modules/.vite'),
    mode,
    logLevel: 'error',
    plugins: [compileWorklets(), simulateAirplaneMode()],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
    build: {
      outDir: 'build',
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes },
    },
    server: {
      host: '127.0.0.1',
      proxy: backend && {
        '^/api/': {
          target: backend.apiUrl,
          ws: true,
          rewrite: url => url.slice('/api'.length),
        },
        '^/inbox/': {
          target: backend.controlUrl,
          rewrite: url => url.slice('/inbox'.length),
        },
      },
    },
  };
}

function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\/src\/.*\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code;
      },
    },
  };
}

/** Drops API requests while the preview's `offline` switch is on. The page itself still reloads. */
function simulateAirplaneMode(): Plugin {
  const dropRequest: Connect.NextHandleFunction = (request, _response, next) =>
    request.headers.cookie?.includes('offline=1') ? request.destroy() : next();
  function addMiddleware(server: { middlewares: Connect.Server }) {
    server.middlewares.use('/api', dropRequest);
  }
  return {
    name: 'simulate-airplane-mode',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
