import {
  BottomTabBar,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@app/components/Icon';
import { useOpenPressedNotification } from '@app/features/alerts/hooks/useOpenPressedNotification';
import { selectOpenIncidentCount } from '@app/features/alerts/incidentsSlice';
import { AlertsScreen } from '@app/features/alerts/screens/AlertsScreen';
import { AllTagsScreen } from '@app/features/all-tags/screens/AllTagsScreen';
import { NearbyScreen } from '@app/features/nearby/screens/NearbyScreen';
import { TemplatesScreen } from '@app/features/templates/screens/TemplatesScreen';
import { UploadBanner } from '@app/features/uploads/components/UploadBanner';
import { useAppSelector } from '@app/redux/hooks';
import { SettingsScreen } from '@app/screens/settings/SettingsScreen';
import { ROW_HEIGHT, useAppTheme } from '@app/theme';

import { createTabScreen } from './createTabScreen';
import type { MainTabParamList } from './types';

const Tabs = createBottomTabNavigator<MainTabParamList>();

const NearbyTab = createTabScreen('Nearby', NearbyScreen);
const AllTagsTab = createTabScreen('All tags', AllTagsScreen);
const AlertsTab = createTabScreen('Alerts', AlertsScreen);
const TemplatesTab = createTabScreen('Templates', TemplatesScreen);
const SettingsTab = createTabScreen('Settings', SettingsScreen);

export function MainTabs() {
  const { tones } = useAppTheme();
  const insets = useSafeAreaInsets();
  const openIncidentCount = useAppSelector(selectOpenIncidentCount);
  useOpenPressedNotification();

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: tones.muted.color,
        // Beside the icon, a tablet's default, the badge covers the label.
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: ROW_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="NearbyTab"
        component={NearbyTab}
        options={getTabOptions('Nearby', 'access-point')}
      />
      <Tabs.Screen
        name="AllTagsTab"
        component={AllTagsTab}
        options={{
          ...getTabOptions('All tags', 'tag-multiple-outline'),
          // Hidden, it would still sort thousands of tags on every scan cycle.
          freezeOnBlur: true,
        }}
      />
      <Tabs.Screen
        name="AlertsTab"
        component={AlertsTab}
        options={getTabOptions('Alerts', 'bell-outline', openIncidentCount)}
      />
      <Tabs.Screen
        name="TemplatesTab"
        component={TemplatesTab}
        options={getTabOptions('Templates', 'clipboard-list-outline')}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsTab}
        options={getTabOptions('Settings', 'cog-outline')}
      />
    </Tabs.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <UploadBanner />
      <BottomTabBar {...props} />
    </>
  );
}

function getTabOptions(
  title: string,
  icon: IconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel:
      badgeCount > 0
        ? `${title} tab, ${badgeCount} unacknowledged`
        : `${title} tab`,
    tabBarBadge: badgeCount || undefined,
    tabBarIcon: ({ color }) => <Icon name={icon} color={color} size={24} />,
  };
}
