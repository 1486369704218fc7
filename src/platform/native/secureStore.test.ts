import { setItemAsync } from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('a value is stored for this device only', async () => {
  await secureStore.set('session', 'tokens');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'tokens', { keychainAccessible: 1 });
});
