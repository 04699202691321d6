const fs = require('node:fs');
const path = require('node:path');
const { runExpo } = require('./runExpo');

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_SIZE = 6 * BYTES_PER_MEGABYTE;
const MAX_ASSETS_SIZE = 2 * BYTES_PER_MEGABYTE;

function formatSize(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function checkSize(label, byteCount, maxByteCount) {
  return [
    `${label}: ${formatSize(byteCount)} (limit ${formatSize(maxByteCount)})`,
    byteCount <= maxByteCount,
  ];
}

function checkPlatformExport(outputDirectory, platform, { bundle, assets }) {
  const getFileSize = (filePath) => fs.statSync(path.join(outputDirectory, filePath)).size;
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  const assetsSize = assetPaths.reduce((total, assetPath) => total + getFileSize(assetPath), 0);

  // Source map paths are relative to the repository root and start with a slash.
  const modulePaths = readJson(path.join(outputDirectory, `${bundle}.map`)).sources;
  const forbiddenPaths = modulePaths.filter((modulePath) => /^\/(dev|test)\//.test(modulePath));

  return [
    [`${platform} bundle is Hermes bytecode`, bundle.endsWith('.hbc')],
    [`${platform} bundle contains the production entry`, modulePaths.includes('/index.js')],
    [
      `${platform} modules from dev/ or test/: ${forbiddenPaths.join(', ') || 'none'}`,
      forbiddenPaths.length === 0,
    ],
    checkSize(`${platform} bundle`, getFileSize(bundle), MAX_BUNDLE_SIZE),
    checkSize(`${platform} assets`, assetsSize, MAX_ASSETS_SIZE),
  ];
}

/** Exports both bundles to `outputDirectory` and returns `[description, hasPassed]` pairs. */
function checkBundles(outputDirectory) {
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory]);
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  return ['ios', 'android'].flatMap((platform) =>
    checkPlatformExport(outputDirectory, platform, fileMetadata[platform]),
  );
}

module.exports = { checkBundles };
