import { UserContext } from '@hooks/account/useUser';
import { useStoreState } from '@hooks/common/useRuntime';
import { useWithPending } from '@hooks/outbox/usePending';
import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { WorkshopSetUpScreen } from '@screens/workshops/WorkshopSetUpScreen';
import { colors, typefaces } from '@theme';
import type { ComponentType, ReactNode } from 'react';
import { RoleTabs } from './RoleTabs';
import { screensFor } from './screens';
import type { Routes } from './types';
import { Watchers } from './Watchers';

const Stack = createNativeStackNavigator<Routes>();

const theme: Theme = {
  dark: false,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.page,
  },
  fonts: {
    regular: { fontFamily: typefaces.regular, fontWeight: 'normal' },
    medium: { fontFamily: typefaces.semiBold, fontWeight: 'normal' },
    bold: { fontFamily: typefaces.bold, fontWeight: 'normal' },
    heavy: { fontFamily: typefaces.extraBold, fontWeight: 'normal' },
  },
};

/** The first screen listed is where each kind of user starts. */
export function AppNavigator({
  initialState,
}: {
  initialState?: InitialState;
}): ReactNode {
  const saved = useStoreState(state => state.account.user);
  const user =
    useWithPending({ kind: 'users' }, saved ? [saved] : [])?.[0] ?? null;
  const needsSetUp = user?.role === 'admin' && !user.workshopId;
  return (
    <UserContext value={user}>
      <NavigationContainer
        key={user?.id}
        theme={theme}
        initialState={initialState}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {needsSetUp && (
            <Stack.Screen
              name="WorkshopSetUp"
              component={WorkshopSetUpScreen}
            />
          )}
          {user && !needsSetUp && (
            <Stack.Screen name="Tabs" component={RoleTabs} />
          )}
          {screensFor(user).map(({ name, component, isForm }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              options={{ animation: isForm ? 'slide_from_bottom' : 'default' }}
            />
          ))}
        </Stack.Navigator>
        {user && <Watchers />}
      </NavigationContainer>
    </UserContext>
  );
}
