import * as fc from "fast-check";
import type { RandomSource } from "@/src/lib/rules/random";

const RANDOM_RANGE = 2 ** 30;

/** Runs `assertion` with each of 200 seeded random sources. */
export function assertForRandomSources(assertion: (random: RandomSource) => void) {
  const property = fc.property(fc.gen(), (generate) => {
    assertion(() => generate(fc.nat, { max: RANDOM_RANGE - 1 }) / RANDOM_RANGE);
  });
  fc.assert(property, { seed: 20270109, numRuns: 200, unbiased: true });
}
