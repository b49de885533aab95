import { SecurityLevel, authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { createDeviceLock } from './device-lock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
});

test('unlocks a device that has a passcode and no biometrics', async () => {
  expect(await createDeviceLock().requestUnlock('Unlock')).toBe('unlocked');
});

test('reports a device without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await createDeviceLock().requestUnlock('Unlock')).toBe('noPasscode');
});

test.each(['user_cancel', 'lockout', 'unknown'])('stays locked after %s', async (error) => {
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await createDeviceLock().requestUnlock('Unlock')).toBe('cancelled');
});

test('shows one prompt for concurrent requests', async () => {
  const lock = createDeviceLock();
  await Promise.all([lock.requestUnlock('Unlock'), lock.requestUnlock('Unlock')]);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('prompts again for a request that follows an unlock', async () => {
  const lock = createDeviceLock();
  await lock.requestUnlock('Unlock');
  await lock.requestUnlock('Unlock');
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
});

test('recovers after the native prompt rejects', async () => {
  const lock = createDeviceLock();
  authenticateAsync.mockRejectedValueOnce(new Error('activity is missing'));
  await expect(lock.requestUnlock('Unlock')).rejects.toThrow('activity is missing');
  expect(await lock.requestUnlock('Unlock')).toBe('unlocked');
});
