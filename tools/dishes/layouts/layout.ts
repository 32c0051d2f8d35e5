import type { Portion, Scene } from '../engine/piece';
import type { Well } from '../scenery/vessels';

/** The four lists of a plating line. Each layout says what its base and parts mean. */
export interface Serving {
  base: Portion[];
  parts: Portion[];
  toppings: Portion[];
  sides: Portion[];
}

export type Arrangement = (scene: Scene, serving: Serving, well: Well) => void;
