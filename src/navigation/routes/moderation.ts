import type { UserSummary } from '../../api/schema';
import type { QueueSection } from '../../components/moderation/QueueTabs';
import { ActionLogScreen } from '../../screens/moderation/ActionLogScreen';
import { BlockedTermsScreen } from '../../screens/moderation/BlockedTermsScreen';
import { ModerationQueueScreen } from '../../screens/moderation/ModerationQueueScreen';
import { MutedUsersScreen } from '../../screens/moderation/MutedUsersScreen';
import { MuteUserScreen } from '../../screens/moderation/MuteUserScreen';
import { ReportScreen } from '../../screens/moderation/ReportScreen';
import type { Routes } from './RouteDefinition';

export type ModerationParamList = {
  ModerationQueue: { section?: QueueSection } | undefined;
  Report: { targetId: string };
  MuteUser: { user: UserSummary };
  MutedUsers: undefined;
  BlockedTerms: undefined;
  ActionLog: undefined;
};

export const moderationRoutes: Routes<ModerationParamList> = {
  ModerationQueue: { component: ModerationQueueScreen, path: 'moderation' },
  Report: { component: ReportScreen, presentation: 'sheet' },
  MuteUser: { component: MuteUserScreen, presentation: 'sheet' },
  MutedUsers: { component: MutedUsersScreen, path: 'moderation/muted' },
  BlockedTerms: { component: BlockedTermsScreen, path: 'moderation/terms' },
  ActionLog: { component: ActionLogScreen, path: 'moderation/log' },
};
