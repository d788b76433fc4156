/** localStorage keys of the browser services. The end-to-end tests read and write them too. */
export const STORAGE_KEYS = {
  sessionToken: 'dev.sessionToken',
  reminderPermission: 'dev.reminderPermission',
  reminderTimes: 'dev.reminderTimes',
};
