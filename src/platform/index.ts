export type * from './Billing';
export type * from './MediaLibrary';
export type * from './Platform';
export * from './PlatformContext';
export type * from './PushGateway';
