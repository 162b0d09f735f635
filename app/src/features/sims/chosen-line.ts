import { useUser } from '../../api/session';

/** The SIM that an employee is looking at. Managers have none. */
export function useChosenLineId(): string | null {
  return useUser().primaryLineId;
}
