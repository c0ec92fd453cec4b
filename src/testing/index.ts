export * from './actionSheet';
export * from './createTestPlatform';
export * from './FakeServer';
export * from './fixtures';
export * from './phoneRules';
export * from './renderScreen';
export * from './testOnPhone';
