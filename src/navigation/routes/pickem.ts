import { PickemScreen } from '../../screens/pickem/PickemScreen';
import { PickemWeekScreen } from '../../screens/pickem/PickemWeekScreen';
import { ManagePredictionsScreen } from '../../screens/predictions/ManagePredictionsScreen';
import { PredictionEditorScreen } from '../../screens/predictions/PredictionEditorScreen';
import { PredictionsScreen } from '../../screens/predictions/PredictionsScreen';
import type { Routes } from './RouteDefinition';

export type PickemParamList = {
  Pickem: undefined;
  PickemWeek: { weekStart: string };
  Predictions: undefined;
  ManagePredictions: undefined;
  PredictionEditor: { predictionId?: string } | undefined;
};

export const pickemRoutes: Routes<PickemParamList> = {
  Pickem: { component: PickemScreen, path: 'arcade/pickem' },
  PickemWeek: { component: PickemWeekScreen, path: 'arcade/pickem/weeks/:weekStart' },
  Predictions: { component: PredictionsScreen, path: 'arcade/predictions' },
  ManagePredictions: { component: ManagePredictionsScreen, path: 'manage-predictions' },
  PredictionEditor: { component: PredictionEditorScreen, path: 'manage-predictions/editor/:predictionId?' },
};
