export * from './useApi';
export * from './useApiQuery';
