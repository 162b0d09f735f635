const START = Date.parse('2027-01-08T10:00:00Z');

/** A minute each second, the same in every process, so that deadlines come within the run. */
export const fastClock = (startedAt) => ({
  now: () => new Date(START + 60 * (Date.now() - startedAt)),
});
