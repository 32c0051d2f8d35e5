import type { ComponentType } from 'react';
import * as screens from '../laterScreens';

/** A phone build carries all its screens, so there is nothing to fetch. */
export async function fetchLaterScreens(): Promise<void> {}

export function laterScreen(name: keyof typeof screens): ComponentType {
  return screens[name];
}
