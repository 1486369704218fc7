const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { copyPdfjsData } = require('../../pdfjs.config');

copyPdfjsData(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');
config.resolver.blockList.push(/[\\/](\.venv|test-results)[\\/]/);

module.exports = config;
