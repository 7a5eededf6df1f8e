const MODULUS = 2147483647;
const MULTIPLIER = 48271;
const WARM_UP_COUNT = 4;

/** Returns a seeded replacement for Math.random (Park-Miller); `seed` is a positive integer. */
export function createRandom(seed) {
  let state = seed;
  function generateUniform() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  // The first outputs of small seeds are all near 0.
  for (let index = 0; index < WARM_UP_COUNT; index++) generateUniform();
  return generateUniform;
}
