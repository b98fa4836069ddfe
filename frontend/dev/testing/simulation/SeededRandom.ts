const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** The Park-Miller generator. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number in (0, 1). */
  generateFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  generateBoolean(probability: number): boolean {
    return this.generateFraction() < probability;
  }

  generateIndex(length: number): number {
    return Math.floor(this.generateFraction() * length);
  }

  pickItem<Item>(items: Item[]): Item | undefined {
    return items[this.generateIndex(items.length)];
  }
}
