import { useLingui } from '@lingui/react/macro';
import { useLinkTo } from '@react-navigation/native';
import type { Notification } from '@telecom/contract/features/notifications/schemas';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet } from 'react-native';

import { call } from '../../api/call';
import { useAction } from '../../api/use-action';
import { useFormatDate } from '../../i18n/use-format-date';
import type { ScreenProps } from '../../navigation/screen';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { FailureNotice } from '../../ui/form/SubmitButton';
import { IconDisc } from '../../ui/Icon';
import { Message } from '../../ui/Message';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { kindOf } from './kinds';
import { PermissionBanner } from './PermissionBanner';
import { useInbox, useUnreadCount } from './queries';
import { useOpenNotification } from './use-open-notification';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const empty = (
    <Message
      icon={Bell}
      title={t`No notifications yet`}
      text={t`When something needs your attention, you will find it here.`}
    >
      <Button
        variant="secondary"
        label={t`Choose your alerts`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true })}
      />
    </Message>
  );
  return (
    <Screen fixed refreshable title={t`Notifications`} width="reading">
      <PermissionBanner />
      <Unread />
      <PagedList
        query={useInbox()}
        empty={empty}
        groupOf={({ createdAt }) => formatDate(createdAt, 'month')}
      >
        {(notification) => <InboxRow notification={notification} />}
      </PagedList>
    </Screen>
  );
}

function Unread() {
  const { t } = useLingui();
  const count = useUnreadCount();
  const { run, isBusy, failure } = useAction(() => call('markAllRead'));
  if (count === 0) return null;
  return (
    <Stack>
      <Stack row wrap justify="space-between" style={styles.unread}>
        <Text variant="strong">{t`${count} unread`}</Text>
        <Button
          variant="quiet"
          label={t`Mark all as read`}
          busy={isBusy}
          needsNetwork
          onPress={run}
        />
      </Stack>
      <FailureNotice failure={failure} />
    </Stack>
  );
}

function InboxRow({ notification }: { notification: Notification }) {
  const { t } = useLingui();
  const formatDate = useFormatDate();
  const open = useOpenNotification(useLinkTo());
  const { id, lineId, title, body, createdAt, readAt } = notification;
  const { icon, mood, path } = kindOf(notification);
  return (
    <Touchable onPress={() => open({ id, lineId, path })} style={styles.row}>
      <IconDisc icon={icon} mood={readAt ? 'muted' : mood} />
      <Stack grow gap="xs">
        <Text variant={readAt ? 'body' : 'strong'}>{title}</Text>
        <Text variant="caption" tone={readAt ? 'muted' : 'ink'}>
          {body}
        </Text>
        <Stack row wrap justify="space-between" gap="sm" style={styles.footer}>
          <Text variant="micro" tone="muted">
            {formatDate(createdAt, 'moment')}
          </Text>
          {!readAt && <Badge mood="accent" label={t`Unread`} />}
        </Stack>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  unread: { marginRight: -space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.section,
  },
  footer: { minHeight: space.xl },
});
