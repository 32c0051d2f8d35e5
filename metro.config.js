const os = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The default leaves a core idle, which on two cores is half of them.
config.maxWorkers = Math.min(os.availableParallelism(), 6);

config.resolver.assetExts.push('woff2');

// Metro would otherwise crawl and watch folders that the app never imports.
const unbundled = ['backend', 'content', 'data', 'dist', 'e2e', 'tools', '.cache'];
const escapePattern = (text) => text.replace(/[^\w/]/g, '\\$&');
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...unbundled.map((name) => new RegExp(`^${escapePattern(path.join(__dirname, name, path.sep))}`)),
];

function nameOnWeb(name, { dev }) {
  // Made by scripts/buildWeb.ts.
  if (name === '#domain' && !dev) return path.join(__dirname, 'build/domain.mjs');
  // Lucide's web package draws the same icons as plain elements, with a fraction of the components.
  return name.replace(/^lucide-react-native\/icons\//, 'lucide-react/icons/');
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, platform === 'web' ? nameOnWeb(name, context) : name, platform);

// A module runs when it is first used. One that must run at launch is imported by index.ts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
