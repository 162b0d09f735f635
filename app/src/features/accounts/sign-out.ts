import { call } from '../../api/call';
import { endSession } from '../../api/session';

/** The device forgets the session at once, even if the server cannot be told. */
export function signOut(): void {
  void call('signOut');
  endSession();
}
