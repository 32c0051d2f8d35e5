export * from './exercise';
export * from './plan';
export * from './records';
export * from './vocabulary';
export * from './workout';
