import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/services/types';

const TOKEN_KEY = 'session-token';
// Keeps the token out of backups, which could restore it to another phone.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStore: TokenStore = {
  get: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  set: token => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
