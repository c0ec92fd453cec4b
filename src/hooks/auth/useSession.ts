import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { EmailCodeInput, Tokens } from '../../api/schema';
import { usePlatform } from '../../platform';
import { clearUserData } from '../../services/clearUserData';
import { useApi } from '../api';
import { useStore } from '../useStore';

export function useSessionStatus() {
  return useStore(useApi().session.status);
}

function useStartSession(): (tokens: Tokens) => Promise<void> {
  const { session } = useApi();
  const queryClient = useQueryClient();
  return async tokens => {
    // A request that was in flight at sign-out can have stored the previous user's data since.
    await clearUserData(queryClient);
    await session.signIn(tokens);
  };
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
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async (body: EmailCodeInput) =>
      startSession(await api.anonymous.post('/auth/email/verify', { body })),
    meta: { showsOwnError: true },
  });
}

export function useSignInWithApple() {
  const api = useApi();
  const { appleSignIn } = usePlatform();
  const startSession = useStartSession();
  return useMutation({
    async mutationFn() {
      const credential = await appleSignIn.requestCredential();
      if (credential) await startSession(await api.anonymous.post('/auth/apple', { body: credential }));
    },
  });
}

export function useSignOut() {
  const { session } = useApi();
  return useMutation({ mutationFn: () => session.signOut() });
}
