import { ManageShowsScreen } from '../../screens/shows/ManageShowsScreen';
import { ShowEditorScreen } from '../../screens/shows/ShowEditorScreen';
import { ShowScreen } from '../../screens/shows/ShowScreen';
import { ShowsScreen } from '../../screens/shows/ShowsScreen';
import type { Routes } from './RouteDefinition';

export type ShowsParamList = {
  Shows: undefined;
  Show: { showId: string };
  ManageShows: undefined;
  ShowEditor: { showId?: string } | undefined;
};

export const showsRoutes: Routes<ShowsParamList> = {
  Shows: { component: ShowsScreen, path: 'shows' },
  Show: { component: ShowScreen, path: 'shows/:showId', presentation: 'cover' },
  ManageShows: { component: ManageShowsScreen, path: 'manage-shows' },
  ShowEditor: { component: ShowEditorScreen, path: 'manage-shows/editor/:showId?' },
};
