const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const projectRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [projectRoot];
config.resolver.blockList = [
  'server',
  'build',
  'dev/dist',
  'android',
  'ios',
].map(name => new RegExp(`^${path.join(projectRoot, name)}/`));

module.exports = config;
