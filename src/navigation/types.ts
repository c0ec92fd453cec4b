import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StackParamList } from './routes';

export type { StackParamList };

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;
