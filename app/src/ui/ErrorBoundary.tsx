import { useLingui } from '@lingui/react/macro';
import { NavigationContext } from '@react-navigation/native';
import { QueryClientContext, type QueryClient } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Component, use, useEffect, type ReactNode } from 'react';

import { restartApp } from '../device/host';
import { isOnline, onOnline } from '../device/network';
import { Button } from './Button';
import { Message } from './Message';
import { Stack } from './Stack';

/** Without it, a screen that fails to load or to draw would blank the whole app. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  static override contextType = QueryClientContext;
  override state = { hasFailed: false, hasRetried: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  /** A reply that an older release stored may lack what this one reads, so fresh ones get a try. */
  override componentDidCatch(error: Error) {
    const queryClient = this.context as QueryClient | undefined;
    const mayBeBadData = error instanceof TypeError || error instanceof RangeError;
    if (!queryClient || !mayBeBadData || !isOnline() || this.state.hasRetried) return;
    void queryClient.resetQueries();
    this.setState({ hasFailed: false, hasRetried: true });
  }

  override render() {
    return this.state.hasFailed ? <Failure /> : this.props.children;
  }
}

function Failure() {
  const { t } = useLingui();
  const navigation = use(NavigationContext);
  // Not from beneath another screen, where the user may be typing.
  useEffect(() => onOnline(() => navigation?.isFocused() !== false && restartApp()), [navigation]);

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
