import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { MoodSearchPage } from '@/pages/MoodSearch';
import { SavedPage } from '@/pages/Saved';
import { SettingsPage } from '@/pages/Settings';
import { TonightPage } from '@/pages/Tonight';
import { colors, fonts } from '@/styles/theme';

import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} color={focused ? 'accent' : 'secondaryText'} size={25} />
    ),
  };
}

function renderTabBarBackground() {
  return (
    <BlurView tint="dark" intensity={60} style={StyleSheet.absoluteFill}>
      <View style={styles.tint} />
    </BlurView>
  );
}

export function Tabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarBackground: renderTabBarBackground,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + bottom }],
      }}
    >
      <Tab.Screen
        name="Tonight"
        component={TonightPage}
        options={createTabOptions('Tonight', 'movie-open')}
      />
      <Tab.Screen
        name="MoodSearch"
        component={MoodSearchPage}
        options={createTabOptions('Mood Search', 'creation')}
      />
      <Tab.Screen
        name="Saved"
        component={SavedPage}
        options={createTabOptions('Saved', 'bookmark')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsPage}
        options={createTabOptions('Settings', 'cog')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute' },
  tint: { flex: 1, backgroundColor: colors.tabBar },
  label: { fontFamily: fonts.regular, fontWeight: 'normal', fontSize: 11, lineHeight: 15 },
});
