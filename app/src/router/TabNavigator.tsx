import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AfterFeedPreview } from '@/components/AfterFeedPreview';
import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import type { TabParams } from '@/constants/routes';
import { CalendarPage } from '@/pages/Calendar';
import { FeedPage } from '@/pages/Feed';
import { LibraryPage } from '@/pages/Library';
import { SearchPage } from '@/pages/Search';
import { renderPageLayout } from './pageLayout';
import { SignedInEffects } from './SignedInEffects';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <>
      <Tabs.Navigator
        tabBar={props => <TabBar {...props} />}
        screenLayout={renderPageLayout}
        screenOptions={{ headerShown: false }}
      >
        {/* With inline requires, a page's code loads when its getter is first called. */}
        <Tabs.Screen name="Feed" getComponent={() => FeedPage} />
        <Tabs.Screen name="Search" getComponent={() => SearchPage} />
        <Tabs.Screen name="Calendar" getComponent={() => CalendarPage} />
        <Tabs.Screen name="Library" getComponent={() => LibraryPage} />
      </Tabs.Navigator>
      <AfterFeedPreview>
        <AfterFirstFrame>
          <SignedInEffects />
        </AfterFirstFrame>
      </AfterFeedPreview>
    </>
  );
}
