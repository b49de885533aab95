import * as SecureStore from 'expo-secure-store';
import * as v from 'valibot';
import type { CredentialStore } from '../services';

// `requireAuthentication` accepts biometrics only, so `DeviceLock` gates access instead.
const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
};

const storedCredentialsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    environment: v.picklist(['live', 'demo']),
    username: v.string(),
    password: v.string(),
    apiKey: v.string(),
  }),
);

export function createCredentialStore(itemKey: string): CredentialStore {
  return {
    async read() {
      const storedText = await SecureStore.getItemAsync(itemKey, STORE_OPTIONS);
      // A validation error would quote the stored secret, so an invalid item reads as absent.
      const result = v.safeParse(storedCredentialsSchema, storedText);
      return result.success ? result.output : null;
    },
    write: (credentials) =>
      SecureStore.setItemAsync(itemKey, JSON.stringify(credentials), STORE_OPTIONS),
    clear: () => SecureStore.deleteItemAsync(itemKey, STORE_OPTIONS),
  };
}
