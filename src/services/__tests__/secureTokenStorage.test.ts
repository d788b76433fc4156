import { secureTokenStorage } from '../secureTokenStorage';

// Only the native module is replaced, so the library's own key and value validation runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map<string, string>();
  return {
    getValueWithKeyAsync: async (key: string) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => values.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => values.delete(key),
  };
});

it('returns the stored token', async () => {
  await secureTokenStorage.setToken('session-token');

  expect(await secureTokenStorage.getToken()).toBe('session-token');
});

it('returns null after the token is cleared', async () => {
  await secureTokenStorage.setToken('session-token');

  await secureTokenStorage.clearToken();

  expect(await secureTokenStorage.getToken()).toBeNull();
});
