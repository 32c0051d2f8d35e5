import { BAKED_CUTS } from './baked';
import { FRUIT_CUTS } from './fruit';
import { GREEN_CUTS } from './greens';
import { KNIFE_CUTS } from './knife';
import { PASTA_CUTS } from './pasta';
import { PROTEIN_CUTS } from './protein';
import { SMALL_CUTS } from './small';
import { SOFT_CUTS } from './soft';

/** Every way in which a food can be cut or shaped, by the name that platings use. */
export const CUTS = {
  ...SMALL_CUTS,
  ...KNIFE_CUTS,
  ...GREEN_CUTS,
  ...FRUIT_CUTS,
  ...PROTEIN_CUTS,
  ...PASTA_CUTS,
  ...BAKED_CUTS,
  ...SOFT_CUTS,
};

export type CutName = keyof typeof CUTS;
