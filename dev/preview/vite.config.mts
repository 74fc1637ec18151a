import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// The libraries ship web files of their own. Guaya has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const worklets: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    if (
      filename.includes('node_modules') ||
      !code.includes('react-native-reanimated')
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [react(), worklets],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    tsconfigPaths: true,
    // Moment's other builds would each get their own set of locales.
    mainFields: ['browser', 'module', 'main'],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.PORT || 3000}`,
        rewrite: (path: string) => path.slice('/api'.length),
      },
    },
  },
}));
