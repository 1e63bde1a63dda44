import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {TokenStore} from '../interfaces';

const service = 'app.isvak.session';

export const keychainTokenStore: TokenStore = {
  async readToken() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteToken() {
    await resetGenericPassword({service});
  },
};
