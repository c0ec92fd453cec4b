import type { InfiniteData } from '@tanstack/react-query';
import { useState } from 'react';
import type { InsiderItem, InsiderItemPage } from '../../api/schema';
import { MINUTE_MS } from '../../utils/time';
import { usePagedQuery } from '../api';

export interface PostFilter {
  sportId?: string;
  tag?: string;
}

function getNewestTime(data: InfiniteData<InsiderItemPage> | undefined): number | undefined {
  const newestPost = data?.pages[0]?.items[0];
  return newestPost && Date.parse(newestPost.publishedAt);
}

/** Reads the insider feed. Posts that arrive while it is open are counted and withheld, so that the list never jumps. */
export function usePostFeed(filter: PostFilter) {
  const query = usePagedQuery(
    '/insider-items',
    { query: { kind: 'post', ...filter } },
    { refetchInterval: MINUTE_MS },
  );
  const [cutoffMs, setCutoffMs] = useState<number>();
  const newestMs = getNewestTime(query.data);
  if (cutoffMs === undefined && newestMs !== undefined && !query.isFetching) setCutoffMs(newestMs);

  const isNew = (post: InsiderItem) => Date.parse(post.publishedAt) > (cutoffMs ?? Infinity);
  const data = query.data && {
    ...query.data,
    pages: query.data.pages.map(page => ({ ...page, items: page.items.filter(post => !isNew(post)) })),
  };

  async function refetchAndReveal() {
    const result = await query.refetch();
    setCutoffMs(getNewestTime(result.data));
    return result;
  }

  return {
    query: { ...query, data, refetch: refetchAndReveal } as typeof query,
    newPostCount: query.data?.pages.flatMap(page => page.items).filter(isNew).length ?? 0,
    revealNewPosts: () => setCutoffMs(newestMs),
  };
}
