import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { radius, space, useColors } from '../../ui/theme';
import { useUnreadCount } from './queries';

const HIGHEST_SHOWN = 99;

export function InboxButton() {
  const { t } = useLingui();
  const navigation = useNavigation();
  const colors = useColors();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        label={count > 0 ? t`Notifications, ${count} unread` : t`Notifications`}
        icon={Bell}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View
          aria-hidden
          style={[styles.badge, { backgroundColor: colors.danger, borderColor: colors.ground }]}
        >
          <Text variant="micro" tone="onAccent" align="center" maxFontSizeMultiplier={1.2}>
            {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 1,
    right: 1,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
