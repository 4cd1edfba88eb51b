const MODULUS = 2147483647;

/** Returns a seeded generator of numbers in [minimum, maximum), so that art is reproducible. */
export function createRandom(seed) {
  let state = ((Math.abs(Math.round(seed)) + 1) * 2654435761) % MODULUS;
  return (minimum = 0, maximum = 1) => {
    state = (state * 48271) % MODULUS;
    return minimum + (state / MODULUS) * (maximum - minimum);
  };
}
