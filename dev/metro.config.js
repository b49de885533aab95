const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Watches the repository root so that edits under src/ reach the preview.
config.watchFolders = [path.dirname(__dirname)];
module.exports = config;
