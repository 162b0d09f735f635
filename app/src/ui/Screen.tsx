import { useLingui } from '@lingui/react/macro';
import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useLayoutEffect, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useRefresh } from '../api/use-refresh';
import { IconButton } from './Button';
import { ScreenBanner } from './ScreenBanner';
import { Stack } from './Stack';
import { StampScope } from './stamps';
import { Text } from './Text';
import { space, TOUCH_TARGET, useColors, useIsWide } from './theme';

const widths = { form: 520, reading: 760, full: 1160 };
/** The header does not scroll away, so at twice the size it would take a fifth of a phone. */
const TITLE_GROWTH = 1.5;

interface Props {
  title: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  width?: keyof typeof widths;
  /** Offers to fetch the screen's data again: by pulling on a phone, by a button on the web. */
  refreshable?: boolean;
  /** For content that scrolls by itself, such as a `PagedList`. */
  fixed?: boolean;
  children: ReactNode;
}

/** The frame of a screen: header, safe areas, scrolling, and room for the keyboard. */
export function Screen({
  title,
  subtitle,
  actions,
  width = 'full',
  refreshable,
  fixed,
  children,
}: Props) {
  const { t } = useLingui();
  const { isRefreshing, refresh } = useRefresh();
  const isWide = useIsWide();
  const column = [
    styles.column,
    { maxWidth: widths[width], paddingHorizontal: isWide ? space.xxl : space.lg },
  ];
  const canPull = Platform.OS !== 'web';

  return (
    <ScreenFrame title={title}>
      <Stack row gap="xs" style={[column, styles.header, isWide && styles.wideHeader]}>
        <BackButton />
        <Stack grow justify="center" style={styles.titles}>
          <Text
            variant={isWide ? 'title' : 'heading'}
            level={1}
            maxFontSizeMultiplier={TITLE_GROWTH}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="caption"
              tone="muted"
              numberOfLines={2}
              maxFontSizeMultiplier={TITLE_GROWTH}
            >
              {subtitle}
            </Text>
          )}
        </Stack>
        {refreshable && !canPull && (
          <IconButton
            needsNetwork
            label={t`Refresh`}
            icon={RefreshCw}
            busy={isRefreshing}
            onPress={refresh}
          />
        )}
        {actions}
      </Stack>
      {fixed ? (
        <Stack grow gap="lg" style={column}>
          {children}
        </Stack>
      ) : (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
          refreshControl={
            refreshable && canPull ? (
              <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
            ) : undefined
          }
        >
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

/** The part of `Screen` that a screen with a layout of its own still needs. */
export function ScreenFrame({ title, children }: { title: string; children: ReactNode }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTab = useNavigationState((state) => state.type === 'tab');
  const colors = useColors();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // A browser keeps a covered tab in the page, where the keyboard would still reach it.
  const isCovered = Platform.OS === 'web' && !isFocused;
  return (
    <SafeAreaView
      role="main"
      edges={isTab ? ['top', 'left', 'right'] : undefined}
      style={[styles.fill, { backgroundColor: colors.ground }, isCovered && styles.hidden]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <StampScope>
          <ScreenBanner />
          {children}
        </StampScope>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** Shows only on a screen that was opened above another. */
export function BackButton() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isPushed = useNavigationState(
    (state) => state.type === 'stack' && state.routes[0]?.key !== key,
  );
  if (!isPushed) return null;
  return (
    <Stack style={styles.back}>
      <IconButton repeats label={t`Back`} icon={ArrowLeft} onPress={() => navigation.goBack()} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  column: { width: '100%', alignSelf: 'center' },
  header: { paddingVertical: space.md },
  wideHeader: { paddingTop: space.xxl, paddingBottom: space.xl },
  titles: { minHeight: TOUCH_TARGET },
  back: { marginLeft: -space.md },
  content: { flexGrow: 1, gap: space.lg, paddingBottom: space.xxl },
});
