/** The fields that React Native sets on the rejection of a native method. */
interface NativeError {
  code: string;
  /** The NSError's domain, or "RCTErrorDomain" when the module rejected without an NSError. */
  domain?: string;
}

export function isNativeError(error: unknown): error is NativeError {
  return typeof error === 'object' && error !== null && 'code' in error;
}
