import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

// An iOS keychain item outlives an uninstall and this database does not, so an item that has no
// marker here belongs to an earlier installation.
const markerStorage = createAsyncStorage('keystore-markers');

export const keystore = {
  async getItem(service) {
    if (!(await markerStorage.getItem(service))) {
      await Keychain.resetGenericPassword({ service });
      return null;
    }
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setItem(service, value) {
    await Keychain.setGenericPassword(service, value, {
      service,
      // Background fetch reads the token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await markerStorage.setItem(service, 'stored');
  },

  async removeItem(service) {
    await Keychain.resetGenericPassword({ service });
  },
};
