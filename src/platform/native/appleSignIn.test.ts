import { appleAuth, type AppleRequestResponse } from '@invertase/react-native-apple-authentication';
import { appleSignIn } from './appleSignIn';

const performRequest = jest.spyOn(appleAuth, 'performRequest');
const credential = { identityToken: 'identity-token', authorizationCode: 'code', nonce: 'raw-nonce' };

test('returns the identity token, authorization code and raw nonce', async () => {
  performRequest.mockResolvedValue({ ...credential, user: 'apple-user' } as AppleRequestResponse);
  await expect(appleSignIn.requestCredential()).resolves.toEqual(credential);
});

test('resolves to null when the user cancels', async () => {
  performRequest.mockRejectedValue({ code: '1001' });
  await expect(appleSignIn.requestCredential()).resolves.toBeNull();
});

test('rejects when authorization fails', async () => {
  performRequest.mockRejectedValue({ code: '1004' });
  await expect(appleSignIn.requestCredential()).rejects.toEqual({ code: '1004' });
});

test('rejects a credential without an identity token', async () => {
  performRequest.mockResolvedValue({ ...credential, identityToken: null } as AppleRequestResponse);
  await expect(appleSignIn.requestCredential()).rejects.toThrow('identityToken');
});
