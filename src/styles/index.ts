export * from './color';
export * from './createThemedStyles';
export * from './fixedColors';
export * from './metrics';
export * from './ThemeContext';
export * from './themes';
export * from './typography';
