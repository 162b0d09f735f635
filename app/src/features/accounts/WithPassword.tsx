import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { call } from '../../api/call';
import { QueryView } from '../../ui/QueryView';
import { CodeAndPasswordForm } from './CodeAndPasswordForm';
import { OwnCodeSteps } from './OwnCodeSteps';
import { useAccount } from './queries';

/** Round a form that asks for the password: a login that has none sets one here first. */
export function WithPassword({ onSet, children }: { onSet?: () => void; children: ReactNode }) {
  const { t } = useLingui();
  return (
    <QueryView query={useAccount()}>
      {({ hasPassword }) =>
        hasPassword ? (
          children
        ) : (
          <OwnCodeSteps
            purpose="setPassword"
            intro={t`Your login has no password yet. To set one, first confirm your number by SMS.`}
          >
            <CodeAndPasswordForm
              label={t`Set the password`}
              send={(body) => call('setFirstPassword', { body }).map(() => onSet?.())}
            />
          </OwnCodeSteps>
        )
      }
    </QueryView>
  );
}
