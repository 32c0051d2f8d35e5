export * from './checklist';
export * from './generate';
export { cookingsInRange, leftoversCookedBefore } from './lines';
export * from './merge';
export * from './records';
export * from './shelfMeasure';
