export * from './checklist';
export * from './generate';
export * from './merge';
export * from './records';
