import type { View } from 'react-native';

/**
 * A ref for a view in a tab that is drawn behind the open one. A browser lays such a tab out only
 * when something in it is measured, and would otherwise leave that to the tap that shows it.
 */
export function layOutAhead(view: View | null): void {
  view?.measure(() => undefined);
}
