import * as SecureStore from 'expo-secure-store';
import { createCredentialStore } from './credential-store';

const mockItems = new Map();
jest.mock('expo-secure-store', () => ({
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'whenPasscodeSetThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => mockItems.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockItems.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockItems.delete(key)),
}));

const credentialStore = createCredentialStore('ig-credentials');
const credentials = { environment: 'demo', username: 'trader', password: 'p"£\\ 1', apiKey: 'key' };

beforeEach(() => mockItems.clear());

test('reads back the written credentials', async () => {
  await credentialStore.write(credentials);
  expect(await credentialStore.read()).toEqual(credentials);
});

test('does not read the credentials of a store with another key', async () => {
  await credentialStore.write(credentials);
  expect(await createCredentialStore('stand-in-credentials').read()).toBeNull();
});

test('reads null after clear', async () => {
  await credentialStore.write(credentials);
  await credentialStore.clear();
  expect(await credentialStore.read()).toBeNull();
});

test('writes an item that needs a passcode and never leaves the device', async () => {
  await credentialStore.write(credentials);
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('ig-credentials', expect.any(String), {
    keychainAccessible: 'whenPasscodeSetThisDeviceOnly',
  });
});

test.each(['{"username":', '{"username":"trader"}'])(
  'reads the invalid item %s as null',
  async (text) => {
    mockItems.set('ig-credentials', text);
    expect(await credentialStore.read()).toBeNull();
  },
);

test('rejects when the keychain is unavailable', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('keychain is locked'));
  await expect(credentialStore.read()).rejects.toThrow('keychain is locked');
});
