import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Returns the API_BASE_URL build setting. */
  getApiBaseUrl(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppConfiguration');
