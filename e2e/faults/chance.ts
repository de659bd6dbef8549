import { createHash } from 'node:crypto';

/** Numbers in [0, 1) that depend on the seed alone. */
export type Chance = () => number;

export function seededChance(seed: string): Chance {
  let draws = 0;
  return () => createHash('sha256').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
}

export function below(limit: number, chance: Chance): number {
  return Math.floor(chance() * limit);
}
