import type { Input } from '@telecom/contract/schemas';

import { call } from '../../api/call';
import { beginSession } from '../../api/session';
import { usePreferences } from '../../device/preferences';

export function signIn(body: Input<'signInWithPassword'>['body']) {
  const headers = { 'device-key': usePreferences.getState().deviceKey };
  return call('signInWithPassword', { body, headers }).map(beginSession);
}
