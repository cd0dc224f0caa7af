import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {KeyValueStore} from '../core';

/** Secrets stay on this device and out of its backups. */
export const keychain: KeyValueStore = {
  async getItem(service) {
    const found = await getGenericPassword({service});
    return found ? found.password : null;
  },
  async setItem(service, secret) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword(service, secret, {service, accessible}))) {
      throw new Error('The keychain did not store the secret');
    }
  },
  async removeItem(service) {
    await resetGenericPassword({service});
  },
};
