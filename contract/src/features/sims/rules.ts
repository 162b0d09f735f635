/** An employee's own SIM and two more. */
export const MAX_SIMS_PER_LOGIN = 3;
