import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { BarBackground } from '@/components/BarBackground';
import { Icon } from '@/components/Icon';
import type { TabParams } from '@/constants/routes';
import { layout, palette, space, typography } from '@/constants/theme';
import { CalendarPage } from '@/pages/Calendar';
import { FeedPage } from '@/pages/Feed';
import { LibraryPage } from '@/pages/Library';
import { SearchPage } from '@/pages/Search';
import { renderPageLayout } from './PageErrorBoundary';
import { SignedInEffects } from './SignedInEffects';

// With inline requires, a page's code loads when its getter is first called.
const TABS = [
  { name: 'Feed', icon: 'film', getPage: () => FeedPage },
  { name: 'Search', icon: 'search', getPage: () => SearchPage },
  { name: 'Calendar', icon: 'calendar', getPage: () => CalendarPage },
  { name: 'Library', icon: 'bookmark', getPage: () => LibraryPage },
] as const;

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Tabs.Navigator
        screenLayout={renderPageLayout}
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: palette.accentText,
          tabBarInactiveTintColor: palette.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: typography.caption,
          tabBarStyle: [
            styles.bar,
            { height: layout.tabBarHeight + insets.bottom },
          ],
          tabBarBackground: () => <BarBackground />,
        }}
      >
        {TABS.map(({ name, icon, getPage }) => (
          <Tabs.Screen
            key={name}
            name={name}
            getComponent={getPage}
            options={{
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  size={24}
                  color={focused ? 'accentText' : 'muted'}
                />
              ),
            }}
          />
        ))}
      </Tabs.Navigator>
      <AfterFirstFrame>
        <SignedInEffects />
      </AfterFirstFrame>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    paddingTop: space.xs,
    borderTopWidth: 0,
    elevation: 0,
  },
});
