import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { InPane } from './pane';
import { space } from './theme';

interface Props {
  label: string;
  /** The user has turned to it. */
  onEnter?: () => void;
  children: ReactNode;
}

/** A column of a phone's width beside a list, for what is chosen there. */
export function DetailPane({ label, onEnter, children }: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      role="region"
      aria-label={label}
      tabIndex={0}
      onFocus={onEnter}
      onTouchStart={onEnter}
      style={styles.pane}
      contentContainerStyle={styles.content}
    >
      <InPane value>{children}</InPane>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The margin leaves room for a focus ring, which the pane's edge would cut.
  pane: { flexGrow: 0, flexShrink: 0, width: '40%', marginHorizontal: -space.xs },
  content: { gap: space.lg, paddingHorizontal: space.xs, paddingBottom: space.xxl },
});
