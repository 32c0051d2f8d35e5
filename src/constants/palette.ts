export const palette = {
  page: '#0D0D0D',
  card: '#1A1A1A',
  inset: '#232323',
  line: '#2A2A2A',
  /** Borders of buttons and fields. */
  edge: '#3D3D3D',
  /** Empty checkboxes, which have nothing else to show them by. */
  outline: '#6B6B6B',
  scrim: 'rgba(0, 0, 0, 0.6)',

  action: '#00C9B1',
  done: '#4ADE80',
  warning: '#FFA94D',
  danger: '#FF4757',

  text: '#FFFFFF',
  soft: '#AAAAAA',
  faint: '#8C8C8C',
  onAction: '#0D0D0D',

  calories: '#4ADE80',
  protein: '#00C9B1',
  carbs: '#F59E0B',
  fat: '#A78BFA',
} as const;

export type Tone = keyof typeof palette;

/** A faint wash of a colour, for pills and banners. */
export function tintOf(tone: Tone): string {
  return `${palette[tone]}1A`;
}
