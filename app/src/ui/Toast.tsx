import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Notice } from './Notice';
import { space } from './theme';

const SHOWN_MS = 6000;
const TAB_BAR_HEIGHT = 64;

const useToast = create<{ text?: string }>(() => ({}));

/** Confirms an action in passing. Whatever it says must also be found on a screen. */
export function showToast(text: string): void {
  useToast.setState({ text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function ToastHost() {
  const toast = useToast();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast.text) return undefined;
    const timer = setTimeout(() => useToast.setState({}, true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast.text) return null;
  return (
    <View style={[styles.toast, { bottom: bottom + TAB_BAR_HEIGHT }]}>
      <Notice mood="positive" text={toast.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    padding: space.md,
    pointerEvents: 'none',
  },
});
