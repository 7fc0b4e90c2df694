/** Returns each key's median over `samples`, to three significant digits. */
export function getMedians(samples: readonly Record<string, number>[]): Record<string, number> {
  return Object.fromEntries(
    Object.keys(samples[0] ?? {}).map((key) => {
      const values = samples
        .map((sample) => sample[key] ?? NaN)
        .sort((left, right) => left - right);
      return [key, Number(values[Math.floor(values.length / 2)]?.toPrecision(3))];
    }),
  );
}
