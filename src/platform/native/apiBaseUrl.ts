import NativeAppConfiguration from './specs/NativeAppConfiguration';

/** Returns the API_BASE_URL build setting without a trailing slash. */
export function getApiBaseUrl(): string {
  return NativeAppConfiguration.getApiBaseUrl().replace(/\/+$/, '');
}
