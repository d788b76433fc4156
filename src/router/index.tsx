import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/services/context';
import { selectIsOnboarded } from '@/store/session/slice';
import { navigationTheme } from '@/styles/navigationTheme';

import { RootStack } from './RootStack';

export function Router() {
  const navigationRef = useNavigationContainerRef();
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const { reminders } = useServices();
  useAppLifecycle();

  useEffect(() => {
    if (!isOnboarded) {
      return;
    }
    return reminders.addTapListener(() =>
      navigationRef.navigate('Tabs', { screen: 'Tonight' }, { pop: true }),
    );
  }, [isOnboarded, navigationRef, reminders]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={hideSplashScreen}>
      <RootStack />
    </NavigationContainer>
  );
}
