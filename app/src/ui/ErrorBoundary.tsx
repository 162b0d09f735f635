import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Component, type ReactNode } from 'react';

import { restartApp } from '../device/host';
import { Button } from './Button';
import { Message } from './Message';
import { Stack } from './Stack';

/** Without it, a screen that fails to load or to draw would blank the whole app. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    return this.state.hasFailed ? <Failure /> : this.props.children;
  }
}

function Failure() {
  const { t } = useLingui();
  return (
    <Stack grow justify="center">
      <Message
        icon={CloudOff}
        mood="warning"
        title={t`This did not load`}
        text={t`Check your connection, then reload the app.`}
      >
        <Button label={t`Reload`} onPress={restartApp} />
      </Message>
    </Stack>
  );
}
