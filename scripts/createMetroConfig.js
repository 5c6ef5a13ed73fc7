const { createHash } = require('node:crypto');

const { getDefaultConfig } = require('expo/metro-config');

function hashPublicSettings() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return createHash('sha256').update(JSON.stringify(settings.sort())).digest('hex');
}

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The web build serves the QR decoder itself instead of loading it from a CDN.
  config.resolver.assetExts.push('wasm');
  // Inline requires evaluate a module on first use, which shortens the start.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // A production transform inlines the settings, but Metro's cache key does not include them.
  if (process.env.NODE_ENV === 'production') config.cacheVersion = hashPublicSettings();
  return config;
}

module.exports = { createMetroConfig };
