import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A null icon name stands for the primary icon. */
export interface Spec extends TurboModule {
  getAlternateIconName(): Promise<string | null>;
  setAlternateIconName(iconName: string | null): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAppIcon');
