import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import { useSession } from '../context/SessionContext';
import { useUnreadCountQuery } from '../hooks/useNotificationInbox';
import HomeScreen from '../screens/operator/home/HomeScreen';
import VehicleListScreen from '../screens/operator/VehicleListScreen';
import QueueScreen from '../screens/reviewer/QueueScreen';
import AccountScreen from '../screens/shared/AccountScreen';
import NotificationInboxScreen from '../screens/shared/NotificationInboxScreen';
import { colors, fonts } from '../theme';

const Tab = createBottomTabNavigator();
const TAB_BAR_CONTENT_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

export default function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { user } = useSession();
  const unreadCount = useUnreadCountQuery().data ?? 0;

  function getTabOptions(name, icon) {
    return {
      title: t(`tabs.${name}`),
      tabBarAccessibilityLabel: t(`tabs.${name}`),
      tabBarIcon: ({ focused, color }) => <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />,
    };
  }

  const unreadOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: t('tabs.unreadNotifications', { count: unreadCount }),
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: TAB_BAR_CONTENT_HEIGHT + insets.bottom }],
      }}
    >
      {user.role === 'reviewer' ? (
        <Tab.Screen name="Queue" component={QueueScreen} options={getTabOptions('queue', 'file-tray-full')} />
      ) : (
        <>
          <Tab.Screen name="Home" component={HomeScreen} options={getTabOptions('home', 'home')} />
          <Tab.Screen name="Vehicles" component={VehicleListScreen} options={getTabOptions('vehicles', 'truck')} />
        </>
      )}
      <Tab.Screen
        name="Notifications"
        component={NotificationInboxScreen}
        options={{ ...getTabOptions('notifications', 'notifications'), ...unreadOptions }}
      />
      <Tab.Screen name="Account" component={AccountScreen} options={getTabOptions('account', 'person')} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { elevation: 0 },
  label: { fontSize: 11, lineHeight: 16 },
  badge: { fontFamily: fonts.bold, fontSize: 11 },
});
