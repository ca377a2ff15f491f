import { createHash } from 'node:crypto';
import { FAULTS_SEED } from './settings.js';

/** FAULTS_SEED and `streamName` fix the sequence of numbers, but not how requests interleave. */
export class SeededRandom {
  private counter = 0;

  constructor(private readonly streamName: string) {}

  /** Both bounds are included. */
  generateInteger(min: number, max: number): number {
    return min + Math.floor(this.generateFraction() * (max - min + 1));
  }

  generateBoolean(probability: number): boolean {
    return this.generateFraction() < probability;
  }

  /** Returns undefined when `items` is empty. */
  selectItem<Item>(items: readonly Item[]): Item {
    return items[this.generateInteger(0, items.length - 1)];
  }

  selectWeightedItem<Item>(weightedItems: [item: Item, weight: number][]): Item {
    return this.selectItem(weightedItems.flatMap(([item, weight]) => Array(weight).fill(item)));
  }

  private generateFraction(): number {
    this.counter += 1;
    const hash = createHash('sha256').update(`${FAULTS_SEED} ${this.streamName} ${this.counter}`);
    return hash.digest().readUInt32BE() / 2 ** 32;
  }
}
