import { useLingui } from '@lingui/react/macro';
import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseOnBack } from '../device/back';
import { IconButton } from './Button';
import { InterruptionOutlet } from './Interruption';
import { Stack } from './Stack';
import { Text } from './Text';
import { OnDeepPanel, radius, space, useColors, useIsWide } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog in a wide window. It is open for as long as it is mounted. */
export function Sheet(props: Props) {
  const { title, onClose } = props;
  useCloseOnBack(onClose);

  // A link or an alert can change the screen beneath it.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  // A sheet makes room only for a keyboard that opens after it, so an open one would cover it.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Otherwise an iPhone held sideways turns upright for the sheet.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <OnDeepPanel value={false}>
        <Panel {...props} />
        <InterruptionOutlet />
      </OnDeepPanel>
    </Modal>
  );
}

function Panel({ title, onClose, children }: Props) {
  const { t } = useLingui();
  const colors = useColors();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, isWide && styles.centred, { paddingTop: insets.top + space.xl }]}
    >
      <Stack
        style={[
          styles.panel,
          isWide && styles.dialog,
          {
            backgroundColor: colors.surface,
            borderColor: colors.line,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <Stack row justify="space-between" gap="sm" style={styles.header}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          <IconButton label={t`Close`} icon={X} onPress={onClose} />
        </Stack>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Stack>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: '#020C10A6',
  },
  centred: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: 2 * radius.section,
    borderTopRightRadius: 2 * radius.section,
  },
  dialog: { marginBottom: space.xl, borderWidth: 1, borderRadius: 2 * radius.section },
  header: { paddingLeft: space.xl, padding: space.md },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.xs },
});
