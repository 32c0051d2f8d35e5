export * from './exercise';
export * from './vocabulary';
