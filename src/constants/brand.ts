/** The mark, on a 100 × 100 grid: a roof over a dumbbell. */
export const BRAND_MARK = {
  strokeWidth: 8,
  roof: 'M14 46 50 16l36 30',
  dumbbell: 'M17 62v12M31 54v28M31 68h38M69 54v28M83 62v12',
} as const;
