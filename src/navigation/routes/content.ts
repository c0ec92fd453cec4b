import type { BankItem, BankName } from '../../api/schema';
import { ArcadeContentScreen } from '../../screens/content/ArcadeContentScreen';
import { ContentBankScreen } from '../../screens/content/ContentBankScreen';
import { EditBankItemScreen } from '../../screens/content/EditBankItemScreen';
import { RecentTriviaScreen } from '../../screens/content/RecentTriviaScreen';
import type { Routes } from './RouteDefinition';

export type ContentParamList = {
  ArcadeContent: undefined;
  ContentBank: { bank: BankName };
  EditBankItem: { bank: BankName; item?: BankItem; scheduledOn?: string };
  RecentTrivia: undefined;
};

export const contentRoutes: Routes<ContentParamList> = {
  ArcadeContent: { component: ArcadeContentScreen, path: 'arcade-content' },
  ContentBank: { component: ContentBankScreen, path: 'arcade-content/:bank(questions|words|polls)' },
  EditBankItem: { component: EditBankItemScreen },
  RecentTrivia: { component: RecentTriviaScreen, path: 'arcade-content/recent-trivia' },
};
