import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useEffect, useState} from 'react';
import {FONT, TYPE} from '../constants/typography';
import {useText} from '../context/LanguageContext';
import {usePalette} from '../context/LookContext';
import {useServices} from '../context/ServicesContext';
import {ItemDetailScreen} from '../screens/inventory/ItemDetailScreen';
import {ItemFormScreen} from '../screens/inventory/ItemFormScreen';
import {UsedUpScreen} from '../screens/inventory/UsedUpScreen';
import {ReportDraftScreen} from '../screens/report/ReportDraftScreen';
import type {StackRoutes} from './routes';
import {Tabs} from './Tabs';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactElement {
  const palette = usePalette();
  const {common} = useText();
  const {onReminderTap} = useServices();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready) {
      return onReminderTap(itemId =>
        navigation.dispatch(StackActions.push('ItemDetail', {itemId})),
      );
    }
  }, [ready, onReminderTap, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      documentTitle={{formatter: () => common.appName}}
      onReady={() => setReady(true)}>
      <Stack.Navigator
        screenOptions={{
          // Each screen names itself, through `StackScreen`.
          title: '',
          headerStyle: {backgroundColor: palette.primary},
          headerTintColor: palette.onFill,
          headerTitleStyle: {
            fontFamily: FONT.bold,
            fontSize: TYPE.heading.fontSize,
          },
          headerShadowVisible: false,
          headerBackTitle: common.back,
          headerBackButtonDisplayMode: 'minimal',
        }}>
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{headerShown: false}}
        />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="ItemForm" component={ItemFormScreen} />
        <Stack.Screen name="UsedUp" component={UsedUpScreen} />
        <Stack.Screen name="ReportDraft" component={ReportDraftScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
