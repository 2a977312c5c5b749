const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('./package.json');

const config = getDefaultConfig(__dirname);

// The version and settings are inlined, so a cached transform must not outlive a change to them.
config.cacheVersion = JSON.stringify([
  version,
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
]);

// A module runs when it is first used, so the first screen does not pay for the others.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Chromium compiles a function in brackets while its script downloads, off the main thread.
config.transformer.minifierConfig.output.wrap_func_args = true;

// TALLYHOP_ENTRY=dev swaps the entry for the one that talks to the emulators.
if (process.env.TALLYHOP_ENTRY === 'dev') {
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    return found.filePath === path.join(__dirname, 'index.ts')
      ? { ...found, filePath: path.join(__dirname, 'dev/index.ts') }
      : found;
  };
}

module.exports = config;
