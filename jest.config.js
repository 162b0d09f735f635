import { globSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

process.env.LINGUI_CONFIG = require.resolve('./app/lingui.config.ts');

const babel = [
  'babel-jest',
  { extends: './app/babel.config.js', plugins: ['dynamic-import-node'] },
];

export default {
  testTimeout: 120_000,
  maxWorkers: 2,
  // On a busy machine, a worker that holds the whole app needs more than Jest's 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  projects: ['ios', 'android'].map((platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    const caller = { name: 'metro', bundler: 'metro', engine: 'hermes', platform };
    return {
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/test/phone'],
      testMatch: ['**/*.test.ts'],
      setupFiles: globSync('test/phone/mocks/*.ts').map((file) => `<rootDir>/${file}`),
      setupFilesAfterEnv: ['<rootDir>/test/phone/start-server.cjs'],
      clearMocks: true,
      transform: { '\\.m?[jt]sx?$': [babel[0], { ...babel[1], caller }] },
      // These are published only as ES modules, which Jest must transform.
      transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace(
          '(?!(',
          '(?!(eventsource-parser|@lingui|@messageformat|d3-|internmap|dinero.js|lucide-react-native|@shopify/flash-list|',
        ),
      ),
    };
  }),
};
