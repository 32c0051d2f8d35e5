export * from './exercise';
export * from './fit/fittedWorkout';
export * from './fit/fitWorkout';
export { type Dose, doseForLevel, writtenDose } from './fit/prescribe';
export { swapCandidates } from './fit/standIns';
export { hasOutgrownSwap, ladderNeighbours, variationOf } from './fit/variations';
export * from './library';
export * from './openContent';
export * from './plan';
export { COMMON_CUES, type CommonCue, type PlayerCue } from './player/cues';
export * from './player/draftLog';
export {
  restorePlayer,
  startPlayer,
  type PlanDayRef,
  type PlayerState,
} from './player/playerState';
export * from './player/playerView';
export * from './player/runPlayer';
export * from './player/timeline';
export type { SetTarget, SuggestionReason } from './progression/advice';
export * from './progression/barbell';
export * from './progression/bests';
export * from './progression/history';
export { nextLoadDown, nextLoadUp, type Rack } from './progression/loadSteps';
export * from './progression/suggestSets';
export * from './progression/unlikelyLoad';
export * from './publishProblems';
export * from './records';
export * from './schedule/planActions';
export * from './schedule/planProgress';
export * from './schedule/planSummary';
export * from './schedule/streak';
export * from './schedule/suggestPlan';
export * from './trainingContent';
export * from './vocabulary';
export * from './workout';
