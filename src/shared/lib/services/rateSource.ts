export interface RateSource {
  /** Returns the benchmark rate in percent, or null when there is none. */
  getReferenceRate(): Promise<number | null>;
}
