export * from './food';
export * from './vocabulary';
