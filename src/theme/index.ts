export * from './colorMode';
export * from './colors';
export * from './fontScale';
export * from './metrics';
export * from './screenWidth';
export * from './textVariants';
