import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import type { NotificationType } from '@telecom/contract/features/notifications/rules';

import { call } from '../../api/call';
import { apiQuery } from '../../api/queries';
import { useUser } from '../../api/session';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { useChosenLineId } from '../sims/chosen-line';
import { PermissionBanner } from './PermissionBanner';
import { SavedSwitch } from './SavedSwitch';
import { ThresholdsRow } from './ThresholdsRow';

export function NotificationsSection() {
  const { t } = useLingui();
  const isManager = useUser().role === 'manager';
  const lineId = useChosenLineId();
  const groups = useGroups(isManager);
  const query = useQuery(apiQuery('getNotificationSettings'));

  return (
    <Section title={t`Notifications`} gap="xs">
      <PermissionBanner />
      {lineId !== null && <ThresholdsRow lineId={lineId} />}
      <QueryView query={query}>
        {(settings) => (
          <>
            {groups.map(([title, ...types]) => (
              <SavedSwitch
                key={title}
                title={title}
                isOn={types.some((type) => settings.types[type])}
                save={(isOn) => switchTypes(types, isOn)}
              />
            ))}
            <SavedSwitch
              title={isManager ? t`Also by e-mail` : t`Also by SMS`}
              subtitle={t`Only when the app is closed`}
              isOn={settings.forwards}
              save={(forwards) => call('changeNotificationSettings', { body: { forwards } })}
            />
          </>
        )}
      </QueryView>
    </Section>
  );
}

function switchTypes(group: NotificationType[], isOn: boolean) {
  const types = Object.fromEntries(group.map((type) => [type, isOn]));
  return call('changeNotificationSettings', { body: { types } });
}

function useGroups(isManager: boolean): [title: string, ...types: NotificationType[]][] {
  const { t } = useLingui();
  if (!isManager) {
    return [
      [t`Usage alerts`, 'threshold'],
      [t`Data abroad`, 'roamingData'],
      [t`Outcome of your requests`, 'orderDecided', 'topUpRejected'],
      [t`Replies in chat`, 'agentReply'],
    ];
  }
  return [
    [t`Overdue invoices`, 'overdueInvoice'],
    [t`Invalid payment method`, 'invalidPayment'],
    [t`Shared data`, 'poolLow', 'poolExhausted'],
    [t`Data abroad`, 'roamingData'],
    [t`Lost or stolen SIMs`, 'simLost'],
    [t`Fixed lines activated`, 'fixedActivated'],
    [t`Outcome of your requests`, 'orderDecided', 'bulkChangeDecided', 'topUpRejected'],
    [t`Replies in chat`, 'agentReply'],
    [t`Promotions`, 'promotion'],
  ];
}
