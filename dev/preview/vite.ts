import path from 'node:path';
import {transformAsync} from '@babel/core';
import type {InlineConfig, Plugin, PreviewServer} from 'vite';
import {LOOPBACK_HOST} from '../backend/loopback';

const ROOT_DIRECTORY = path.join(__dirname, '..');
/** The `.web` extensions select the libraries' own web implementations. The app has no such file. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** The bottom sheet's animations need the worklets transform on the web too. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\.(js|tsx?)$/,
      code: /['"]worklet['"]|from ['"]react-native-reanimated['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, substituteWebPlatformChecks: true},
          ],
        ],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

async function createConfig(
  mode: 'development' | 'production',
  overrides: InlineConfig,
): Promise<InlineConfig> {
  const {default: createReactPlugin} = await import('@vitejs/plugin-react');
  const {mergeConfig} = await import('vite');
  const moduleTypes = {'.js': 'jsx'} as const;
  const config: InlineConfig = {
    configFile: false,
    root: ROOT_DIRECTORY,
    mode,
    logLevel: 'error',
    plugins: [workletsPlugin, createReactPlugin()],
    define: {__DEV__: mode === 'development', global: 'globalThis'},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
      // Vite's default would load a second copy of moment, without the locales.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: {extensions: EXTENSIONS},
        moduleTypes,
      },
    },
    build: {
      emptyOutDir: true,
      rolldownOptions: {
        input: path.join(ROOT_DIRECTORY, 'phone.html'),
        moduleTypes,
      },
    },
  };
  return mergeConfig(config, overrides);
}

function createServerOptions(apiUrl: string) {
  return {
    host: LOOPBACK_HOST,
    proxy: {
      '/api/': {
        target: apiUrl,
        rewrite: (url: string) => url.replace('/api', ''),
      },
    },
  };
}

function describeServer(server: Pick<PreviewServer, 'resolvedUrls' | 'close'>) {
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    stopServer: () => server.close(),
  };
}

export async function startPreviewDevServer(apiUrl: string) {
  const {createServer} = await import('vite');
  const server = await createServer(
    await createConfig('development', {server: createServerOptions(apiUrl)}),
  );
  return describeServer(await server.listen());
}

/** Builds phone.html in production mode, for the browser tests and the benchmarks. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  const {build} = await import('vite');
  await build(
    await createConfig('production', {build: {outDir: outputDirectory}}),
  );
}

export async function servePreviewBuild(
  outputDirectory: string,
  apiUrl: string,
) {
  const {preview} = await import('vite');
  const overrides = {
    build: {outDir: outputDirectory},
    preview: {...createServerOptions(apiUrl), port: 0},
  };
  return describeServer(
    await preview(await createConfig('production', overrides)),
  );
}
