/** Of a holder's name or a cost centre. */
export const LONGEST_LABEL = 100;
