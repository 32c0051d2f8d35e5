export * from './checklist';
export * from './generate';
export { leftoversCookedBefore } from './lines';
export * from './merge';
export * from './records';
export * from './shelfMeasure';
