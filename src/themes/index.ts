export * from './colors';
export * from './ColorSchemeContext';
export * from './metrics';
export * from './typography';
