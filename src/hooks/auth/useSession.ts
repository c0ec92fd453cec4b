import { useMutation } from '@tanstack/react-query';
import type { EmailCodeInput } from '../../api/schema';
import { usePlatform } from '../../platform';
import { useApi } from '../api';
import { useStore } from '../useStore';

export function useSessionStatus() {
  return useStore(useApi().session.status);
}

export function useRequestEmailCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.anonymous.post('/auth/email/request', { body: { email } }),
    meta: { showsOwnError: true },
  });
}

export function useVerifyEmailCode() {
  const api = useApi();
  return useMutation({
    mutationFn: async (body: EmailCodeInput) =>
      api.session.signIn(await api.anonymous.post('/auth/email/verify', { body })),
    meta: { showsOwnError: true },
  });
}

export function useSignInWithApple() {
  const api = useApi();
  const { appleSignIn } = usePlatform();
  return useMutation({
    async mutationFn() {
      const credential = await appleSignIn.requestCredential();
      if (credential) await api.session.signIn(await api.anonymous.post('/auth/apple', { body: credential }));
    },
  });
}

export function useSignOut() {
  const { session } = useApi();
  return useMutation({ mutationFn: () => session.signOut() });
}
