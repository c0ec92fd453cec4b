import { ModerationQueueScreen } from '../../screens/moderation/ModerationQueueScreen';
import type { Routes } from './RouteDefinition';

export type ModerationParamList = {
  ModerationQueue: undefined;
  Report: { targetId: string };
};

export const moderationRoutes: Routes<ModerationParamList> = {
  ModerationQueue: { component: ModerationQueueScreen, path: 'moderation' },
};
