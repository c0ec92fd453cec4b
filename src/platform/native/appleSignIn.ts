import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { AppleSignIn } from '../Platform';
import { isNativeError } from './nativeError';

export const appleSignIn: AppleSignIn = {
  async requestCredential() {
    try {
      // The library generates the nonce, sends its SHA-256 to Apple and returns the raw value.
      const { identityToken, authorizationCode, nonce } = await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
      if (!identityToken || !authorizationCode) {
        throw new Error('Apple credential has no identityToken or authorizationCode');
      }
      return { identityToken, authorizationCode, nonce };
    } catch (error) {
      if (isNativeError(error) && error.code === appleAuth.Error.CANCELED) return null;
      throw error;
    }
  },
};
