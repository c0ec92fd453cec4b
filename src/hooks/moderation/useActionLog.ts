import { usePagedQuery } from '../api';

export function useActionLog() {
  return usePagedQuery('/moderation/actions', {}, { meta: { isTransient: true } });
}
