export type Random = {
  /** Uniform in [0, 1). */
  getUniform: () => number;
  /** Normal with mean 0. */
  getNormal: (standardDeviation: number) => number;
};

const MODULUS = 2 ** 32;
const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;

/** A linear congruential generator, because `Math.random` accepts no seed. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  function getUniform(): number {
    state = (state * MULTIPLIER + INCREMENT) % MODULUS;
    return state / MODULUS;
  }

  // Box-Muller transform.
  function getNormal(standardDeviation: number): number {
    const radius = Math.sqrt(-2 * Math.log(1 - getUniform()));
    return standardDeviation * radius * Math.cos(2 * Math.PI * getUniform());
  }

  return { getUniform, getNormal };
}
