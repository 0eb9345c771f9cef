import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { v4 } from 'uuid';

/** Draws that depend on nothing but the seed and their order. */
export class Random {
  private readonly generator: ReturnType<typeof xoroshiro128plus>;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Without a jump, neighbouring seeds begin with nearly the same numbers.
    this.generator.jump();
  }

  between(least: number, most: number): number {
    return least + uniformFloat32(this.generator) * (most - least);
  }

  /** Both ends are included. */
  integer(least: number, most: number): number {
    return uniformInt(this.generator, least, most);
  }

  chance(probability: number): boolean {
    return uniformFloat32(this.generator) < probability;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.integer(0, items.length - 1)] as Item;
  }

  /** `count` of the items, in their own order, or all of them if there are no more. */
  some<Item>(items: readonly Item[], count: number): Item[] {
    const chosen: Item[] = [];
    items.forEach((item, index) => {
      if (this.chance((count - chosen.length) / (items.length - index))) chosen.push(item);
    });
    return chosen;
  }

  id(): string {
    return v4({ random: new Uint8Array(16).map(() => this.integer(0, 255)) });
  }
}
