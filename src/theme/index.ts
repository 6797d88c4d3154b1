export * from './colorMode';
export * from './colors';
export * from './metrics';
export * from './textVariants';
