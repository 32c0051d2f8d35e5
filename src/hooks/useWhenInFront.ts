import { NavigationContext } from 'expo-router/react-navigation';
import { type ContextType, use, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { whenIdle } from '@/services/idle';

type Screen = NonNullable<ContextType<typeof NavigationContext>>;

const owedRedraws = new WeakMap<Screen, Set<() => void>>();

/** A screen's parts catch up together, so that none is drawn from older data than its parent. */
function redrawLater(screen: Screen, redraw: () => void): void {
  const alreadyOwed = owedRedraws.get(screen);
  if (alreadyOwed) return void alreadyOwed.add(redraw);

  const owed = new Set([redraw]);
  owedRedraws.set(screen, owed);
  const waits = [whenIdle(catchUp), screen.addListener('focus', catchUp)];
  function catchUp(): void {
    owedRedraws.delete(screen);
    waits.forEach((stop) => stop());
    owed.forEach((each) => each());
  }
}

/**
 * Reads a store as its own hook would. A screen behind another follows a change only once the app
 * is idle or it comes to the front, so that a tap doesn't wait for screens that nobody sees.
 */
export function useWhenInFront<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  const screen = use(NavigationContext);
  const subscribe = (redraw: () => void): (() => void) =>
    store.subscribe(() => (!screen || screen.isFocused() ? redraw() : redrawLater(screen, redraw)));
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
