export * from './AppText';
export * from './Icon';
export * from './layout';
export * from './theme';
