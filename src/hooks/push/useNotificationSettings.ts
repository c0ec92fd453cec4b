import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { NotificationTopic } from '../../api/schema';
import { getQueryKey, useApi, useApiQuery } from '../api';

const settingsQueryKey = getQueryKey('/me/notification-settings', {});

export function useNotificationSettings() {
  return useApiQuery('/me/notification-settings', {});
}

/** Returns a function that saves one topic's toggle and updates the cached settings. */
export function useSaveTopic(topic: NotificationTopic): (isEnabled: boolean) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async isEnabled => {
    await api.put('/me/notification-settings/{topic}', { path: { topic }, body: { isEnabled } });
    await queryClient.cancelQueries({ queryKey: settingsQueryKey });
    queryClient.setQueryData(settingsQueryKey, settings => {
      const otherTopics = settings?.disabledTopics.filter(disabledTopic => disabledTopic !== topic);
      return otherTopics && { disabledTopics: isEnabled ? otherTopics : [...otherTopics, topic] };
    });
  };
}

export function useSetTopicEnabled(topic: NotificationTopic) {
  return useMutation({ mutationFn: useSaveTopic(topic), scope: { id: `notification-topic:${topic}` } });
}
