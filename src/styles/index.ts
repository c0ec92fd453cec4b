export * from './createThemedStyles';
export * from './metrics';
export * from './ThemeContext';
export * from './themes';
export * from './typography';
