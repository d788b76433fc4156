// Configures production bundles only: dev/ is a separate Expo root with its own Metro config.
const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

// Release builds on iOS and Android block cleartext HTTP.
if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
  throw new Error(
    `A production bundle requires EXPO_PUBLIC_API_URL to be the server's https:// URL, but it is "${apiUrl}". For development, run "npm run dev".`,
  );
}

const config = getDefaultConfig(__dirname);

// Babel inlines the URL, but Metro's cache key omits it: a cached build would keep the old value.
config.cacheVersion = apiUrl;

module.exports = config;
