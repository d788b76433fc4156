// Importing this module gives each test of the file a fresh device, mock API and fake clock.
// Screen tests also import `@/testing/screens`, which is separate because it loads every page.
export * from './clock';
export * from './device';
export * from './environment';
export * from './factories';
export { getServerData, revokeAllTokens, storeServerFilms } from './mockApi/database';
export { MOOD_QUERIES } from './mockApi/moodSearchRoutes';
export * from './mockApi/network';
export {
  getServerSavedFilmIds,
  getServerSeenFilmIds,
  saveFilmsOnServer,
} from './mockApi/syncRoutes';
export { SIGN_IN_CODE } from './mockApi/userRoutes';
export * from './services';
export * from './stores';
