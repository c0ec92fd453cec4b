import { InsiderComposerScreen } from '../../screens/news/InsiderComposerScreen';
import { InsiderDeskScreen } from '../../screens/news/InsiderDeskScreen';
import { InsiderEditorScreen } from '../../screens/news/InsiderEditorScreen';
import { InsiderFeedScreen } from '../../screens/news/InsiderFeedScreen';
import { InsiderItemScreen } from '../../screens/news/InsiderItemScreen';
import { MediaScreen } from '../../screens/news/MediaScreen';
import type { Routes } from './RouteDefinition';

export type NewsParamList = {
  InsiderFeed: undefined;
  InsiderItem: { itemId: string };
  Media: undefined;
  InsiderDesk: undefined;
  InsiderComposer: undefined;
  InsiderEditor: { itemId: string };
};

export const newsRoutes: Routes<NewsParamList> = {
  InsiderFeed: { component: InsiderFeedScreen, path: 'insider' },
  InsiderItem: { component: InsiderItemScreen, path: 'news/:itemId' },
  Media: { component: MediaScreen, path: 'media' },
  InsiderDesk: { component: InsiderDeskScreen, path: 'desk' },
  InsiderComposer: { component: InsiderComposerScreen, path: 'desk/new', presentation: 'cover' },
  InsiderEditor: { component: InsiderEditorScreen, path: 'news/:itemId/edit', presentation: 'cover' },
};
