import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet } from 'react-native';
import { FloatingBar } from '@/components/FloatingBar';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TabParams } from '@/constants/routes';
import { layout } from '@/constants/theme';

const TAB_ICONS = {
  Feed: 'film',
  Search: 'search',
  Calendar: 'calendar',
  Library: 'bookmark',
} as const;

// iOS has no tab role. VoiceOver announces the buttons of a tab bar as tabs.
const ROLES = Platform.select({
  ios: { bar: 'tabbar', tab: 'button' },
  default: { bar: 'tablist', tab: 'tab' },
} as const);

/** Cheaper at launch than React Navigation's bar, which animates and draws each icon twice. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <FloatingBar
      // Flattening would remove the native view that carries the role.
      collapsable={false}
      accessibilityRole={ROLES.bar}
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ name, params }, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[name as keyof TabParams];
        const color = isSelected ? 'accentText' : 'muted';
        return (
          <Touchable
            key={name}
            role={ROLES.tab}
            aria-label={name}
            aria-selected={isSelected}
            accessibilityLargeContentTitle={name}
            accessibilityShowsLargeContentViewer
            onPress={() => navigation.navigate(name, params)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? icon : `${icon}-outline`}
              size={24}
              color={color}
            />
            <Text variant="caption" color={color} allowFontScaling={false}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    height: layout.tabBarHeight,
  },
});
