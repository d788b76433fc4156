const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// src/ and node_modules/ are outside this Expo root.
config.watchFolders = [path.resolve(__dirname, '..')];

// The web bundle inlines app.config.ts, whose `apiPort` is not part of Metro's cache key.
config.cacheVersion = `api-port-${process.env.PORT ?? 'default'}`;

module.exports = config;
