import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {BAR_HEIGHT} from '../constants/layout';
import {TYPE} from '../constants/typography';
import {useText} from '../context/LanguageContext';
import {usePalette} from '../context/LookContext';
import {useServices} from '../context/ServicesContext';
import {ChatScreen} from '../screens/chat/ChatScreen';
import {ExpiringScreen} from '../screens/expiring/ExpiringScreen';
import {InventoryScreen} from '../screens/inventory/InventoryScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import type {TabName} from '../types/device';
import type {TabRoutes} from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<TabName, IconName> = {
  Chat: 'chat',
  Inventory: 'kitchen',
  Expiring: 'schedule',
  Settings: 'settings',
};

function tabIcon(tab: TabName): BottomTabNavigationOptions['tabBarIcon'] {
  return ({focused}) => (
    <Icon name={ICONS[tab]} size="large" ink={focused ? 'blue' : 'secondary'} />
  );
}

export function Tabs(): ReactElement {
  const palette = usePalette();
  const {common} = useText();
  const {flags} = useServices();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      initialRouteName={flags.get().lastTab}
      screenListeners={({route}) => ({
        focus: () => flags.change({lastTab: route.name}),
      })}
      screenOptions={({route}) => ({
        headerShown: false,
        title: common.tabs[route.name],
        tabBarAccessibilityLabel: common.tabs[route.name],
        tabBarButtonTestID: `tab-${route.name.toLowerCase()}`,
        tabBarIcon: tabIcon(route.name),
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPE.caption,
        tabBarAllowFontScaling: false,
        tabBarStyle: {height: BAR_HEIGHT + bottom},
      })}>
      <Tab.Screen name="Chat" component={ChatScreen} />
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      <Tab.Screen name="Expiring" component={ExpiringScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
