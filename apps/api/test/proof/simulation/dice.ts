import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Seeded random numbers. Each `stream` of one seed is independent of the others. */
export function diceFor(seed: number, stream: number) {
  const generator = xoroshiro128plus(seed);
  for (let jumps = 0; jumps <= stream; jumps += 1) generator.unsafeJump?.();
  const between = (least: number, most: number) =>
    unsafeUniformIntDistribution(least, most, generator);
  const pick = <T>(items: readonly T[]) => items[between(0, items.length - 1)] as T;

  return {
    between,
    pick,
    upTo: (most: number) => BigInt(between(1, most)),
    oneIn: (times: number) => between(1, times) === 1,
    /** Picks among choices that each carry a whole-number weight. */
    weighted<T>(choices: readonly (readonly [number, T])[]) {
      let roll = between(
        1,
        choices.reduce((total, [weight]) => total + weight, 0),
      );
      return choices.find(([weight]) => (roll -= weight) <= 0)?.[1] as T;
    },
  };
}

export type Dice = ReturnType<typeof diceFor>;
