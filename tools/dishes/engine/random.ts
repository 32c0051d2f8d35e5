import { TURN } from './maths';

/** Seeded numbers, so that the same plating always gives the same picture. */
export class Dice {
  private state = 0;

  constructor(seed: string) {
    for (const letter of seed) this.state = Math.imul(this.state ^ letter.charCodeAt(0), 16777619);
  }

  between(low: number, high: number): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return low + (((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32) * (high - low);
  }

  spread(reach: number): number {
    return this.between(-reach, reach);
  }

  angle(): number {
    return this.between(0, TURN);
  }

  pick<Option>(options: readonly Option[]): Option {
    const option = options[Math.floor(this.between(0, options.length))];
    if (option === undefined) throw new Error('Nothing to pick from');
    return option;
  }

  shuffled<Option>(options: readonly Option[]): Option[] {
    return options
      .map((option) => ({ option, order: this.between(0, 1) }))
      .sort((first, second) => first.order - second.order)
      .map(({ option }) => option);
  }
}
