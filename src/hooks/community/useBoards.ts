import { useApiQuery } from '../api';

export function useBoards() {
  return useApiQuery('/boards', {}, { select: ({ items }) => items });
}
