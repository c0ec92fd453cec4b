import { NamePlayerScreen } from '../../screens/namePlayer/NamePlayerScreen';
import { WordScreen } from '../../screens/word/WordScreen';
import type { Routes } from './RouteDefinition';

export type WordParamList = {
  Word: undefined;
  NamePlayer: undefined;
};

export const wordRoutes: Routes<WordParamList> = {
  Word: { component: WordScreen, path: 'arcade/word' },
  NamePlayer: { component: NamePlayerScreen, path: 'arcade/name-the-player' },
};
