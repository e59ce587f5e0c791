const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

// A lazy bundle's URL cannot name a module outside this directory, such as one in ../node_modules.
process.env.EXPO_NO_METRO_LAZY = "1";

const repositoryRoot = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];

module.exports = config;
