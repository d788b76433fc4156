// Different ports give a run its own database and output directories, so runs can overlap.
export const API_PORT = process.env.E2E_API_PORT ?? '3100';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8100';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;

/** Relative to dev/, the Expo root that is exported. */
export const EXPORT_DIRECTORY = `dist/${APP_PORT}`;
