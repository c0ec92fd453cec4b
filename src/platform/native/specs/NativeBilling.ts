import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

type NativeProduct = { id: string; price: number; displayPrice: string };

type NativeTransaction = { id: string; signedTransaction: string };

/** `transaction` is absent when the purchase is pending or canceled. */
type NativePurchaseResult = { isPending: boolean; transaction?: NativeTransaction };

export interface Spec extends TurboModule {
  /** Omits the IDs that the App Store does not know. The order is unspecified. */
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchase(productId: string, appAccountToken: string): Promise<NativePurchaseResult>;
  syncWithAppStore(): Promise<void>;
  getEntitlement(): Promise<NativeTransaction | null>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Makes `onTransaction` emit every unfinished transaction, then each update. */
  observeTransactions(): void;
  readonly onTransaction: CodegenTypes.EventEmitter<NativeTransaction>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
