/** Zero crossings on each side of the interpolation kernel. */
const KERNEL_RADIUS = 16;
const KERNEL_STEPS = 1024;

function computeSinc(x: number): number {
  return x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x);
}

/** One side of a Lanczos kernel, with `KERNEL_STEPS` values per zero crossing. */
const KERNEL = Float32Array.from({ length: KERNEL_RADIUS * KERNEL_STEPS + 1 }, (_, index) => {
  const x = index / KERNEL_STEPS;
  return computeSinc(x) * computeSinc(x / KERNEL_RADIUS);
});

/**
 * Returns `signal` played `ratio` times as fast, which multiplies every frequency by `ratio`.
 * It runs in process because starting ffmpeg costs about as much as synthesizing a sentence.
 */
export function resampleSignal(signal: Float32Array, ratio: number): Float32Array {
  if (ratio === 1) {
    return signal;
  }
  const cutoff = Math.min(1, 1 / ratio);
  const radius = KERNEL_RADIUS / cutoff;
  return new Float32Array(Math.floor(signal.length / ratio)).map((_, outputIndex) => {
    const center = outputIndex * ratio;
    const lastIndex = Math.min(signal.length - 1, Math.floor(center + radius));
    let sum = 0;
    for (let index = Math.max(0, Math.ceil(center - radius)); index <= lastIndex; index++) {
      sum += signal[index] * KERNEL[Math.round(Math.abs(index - center) * cutoff * KERNEL_STEPS)];
    }
    return sum * cutoff;
  });
}
