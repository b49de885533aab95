import { Platform } from 'react-native';
import { protectAppSwitcherPreview } from './app-switcher';

const mockNativeCalls = [];
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => mockNativeCalls.push('secureWindow'),
  enableAppSwitcherProtection: async (intensity) => mockNativeCalls.push(`blur ${intensity}`),
}));

test('applies the protection again when the root component remounts', async () => {
  await protectAppSwitcherPreview();
  await protectAppSwitcherPreview();
  const expectedCall = Platform.select({ ios: 'blur 1', android: 'secureWindow' });
  expect(mockNativeCalls).toEqual([expectedCall, expectedCall]);
});
