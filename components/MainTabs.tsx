import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout, lightColors, radii, typography} from '../stylesheets';
import {CheckInBar} from './check-in';
import {Icon} from './common/Icon';
import {HEADER_OPTIONS} from './common/Navigation';
import {GroupsScreen} from './groups';
import {LogDipHeaderButton, LogScreen} from './log';
import type {TabParams} from './routes';
import {PlanScreen} from './season-plan';
import {SettingsScreen} from './settings';
import {SpotScreen} from './spot';

const TAB_BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(title: string, icon: LucideIcon) {
  return {
    title,
    tabBarIcon: ({focused}: {focused: boolean}) => (
      <View
        style={[layout.centered, styles.icon, focused && styles.focusedIcon]}>
        <Icon icon={icon} color="onBrand" />
      </View>
    ),
  };
}

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <CheckInBar />
      <BottomTabBar {...props} />
    </>
  );
}

function renderLogDipButton() {
  return <LogDipHeaderButton />;
}

export function MainTabs() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        ...HEADER_OPTIONS,
        tabBarActiveTintColor: lightColors.onBrand,
        tabBarInactiveTintColor: lightColors.onBrandMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, {height: TAB_BAR_HEIGHT + insets.bottom}],
      }}>
      <Tab.Screen
        name="Spot"
        component={SpotScreen}
        options={{
          ...createTabOptions(t('tabs.spot'), Thermometer),
          headerShown: false,
        }}
      />
      <Tab.Screen
        name="Log"
        component={LogScreen}
        options={{
          ...createTabOptions(t('tabs.log'), NotebookText),
          headerRight: renderLogDipButton,
        }}
      />
      <Tab.Screen
        name="Plan"
        component={PlanScreen}
        options={{
          ...createTabOptions(t('tabs.plan'), CalendarDays),
          headerTitle: t('plan.title'),
        }}
      />
      <Tab.Screen
        name="Groups"
        component={GroupsScreen}
        options={createTabOptions(t('tabs.groups'), Users)}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('tabs.settings'), Settings)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {backgroundColor: lightColors.brand, borderTopWidth: 0, paddingTop: 2},
  label: {
    ...typography.footnote,
    fontSize: 11,
    fontWeight: '500',
    marginTop: 2,
    marginHorizontal: -4,
  },
  icon: {width: 56, height: 30, borderRadius: radii.full, overflow: 'hidden'},
  focusedIcon: {backgroundColor: lightColors.neutralFill},
});
