import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppSelector } from '@/hooks/useAppStore';
import { AboutPage } from '@/pages/About';
import { CountryPickerPage } from '@/pages/CountryPicker';
import { FilmDetailPage } from '@/pages/FilmDetail';
import { GauntletPage } from '@/pages/Gauntlet';
import { HelpMePickPage } from '@/pages/HelpMePick';
import { HistoryPage } from '@/pages/History';
import { MyServicesPage } from '@/pages/MyServices';
import { PaywallPage } from '@/pages/Paywall';
import { PrivacyPage } from '@/pages/Privacy';
import { ResultPage } from '@/pages/Result';
import { SignInPage } from '@/pages/SignIn';
import { SignInCodePage } from '@/pages/SignIn/SignInCodePage';
import { SpotlightPage } from '@/pages/Spotlight';
import { TermsPage } from '@/pages/Terms';
import { WelcomePage } from '@/pages/Welcome';
import { selectIsOnboarded, selectIsSignedIn } from '@/store/session/slice';

import { Tabs } from './Tabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const FADE = { animation: 'fade' } as const;
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;
const MODAL = { presentation: 'fullScreenModal' } as const;

/** Screens exist only in the session states that they apply to, so a change of state closes them. */
export function RootStack() {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  // iOS applies Reduce Motion only to its own transitions, and `SLIDE_UP` is a custom one.
  const paywallOptions = useReducedMotion() ? FADE : SLIDE_UP;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} options={FADE} />
          <Stack.Screen name="Gauntlet" component={GauntletPage} options={FADE} />
          <Stack.Screen name="HelpMePick" component={HelpMePickPage} options={FADE} />
          <Stack.Screen name="Result" component={ResultPage} options={FADE} />
          <Stack.Screen name="Spotlight" component={SpotlightPage} options={FADE} />
          <Stack.Screen name="FilmDetail" component={FilmDetailPage} />
          <Stack.Screen name="History" component={HistoryPage} />
          <Stack.Screen name="Paywall" component={PaywallPage} options={paywallOptions} />
          <Stack.Screen name="MyServices" component={MyServicesPage} options={MODAL} />
          <Stack.Screen name="About" component={AboutPage} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomePage} options={FADE} />
      )}
      {!isSignedIn && (
        <>
          <Stack.Screen name="SignIn" component={SignInPage} />
          <Stack.Screen name="SignInCode" component={SignInCodePage} />
        </>
      )}
      <Stack.Group navigationKey={isOnboarded ? 'onboarded' : 'welcome'}>
        <Stack.Screen name="CountryPicker" component={CountryPickerPage} options={MODAL} />
        <Stack.Screen name="Terms" component={TermsPage} />
        <Stack.Screen name="Privacy" component={PrivacyPage} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
