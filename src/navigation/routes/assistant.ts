import { AssistantScreen } from '../../screens/assistant/AssistantScreen';
import { CatchUpScreen } from '../../screens/assistant/CatchUpScreen';
import { HistoryNoteScreen } from '../../screens/assistant/HistoryNoteScreen';
import type { Routes } from './RouteDefinition';

export type AssistantParamList = {
  Assistant: undefined;
  CatchUp: undefined;
  HistoryNote: { noteId: string };
};

export const assistantRoutes: Routes<AssistantParamList> = {
  Assistant: { component: AssistantScreen, path: 'assistant' },
  CatchUp: { component: CatchUpScreen, path: 'catch-up', presentation: 'sheet' },
  HistoryNote: { component: HistoryNoteScreen, path: 'history/:noteId' },
};
