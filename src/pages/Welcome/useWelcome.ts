import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getDeviceCountry } from '@/services/deviceLocale';
import { changePreferences, selectCountry } from '@/store/preferences/slice';
import { completeOnboarding } from '@/store/session/slice';

export function useWelcome() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasCountry = useAppSelector(selectCountry) !== null;

  useEffect(() => {
    const deviceCountry = getDeviceCountry();
    if (!hasCountry && deviceCountry !== null) {
      dispatch(changePreferences({ country: deviceCountry }));
    }
  }, [dispatch, hasCountry]);

  const openCountryPicker = () => navigation.navigate('CountryPicker');
  // A session needs a country, so both buttons ask for one when the device reports none.
  return {
    openCountryPicker,
    continueAsGuest: hasCountry ? () => dispatch(completeOnboarding()) : openCountryPicker,
    openSignIn: hasCountry ? () => navigation.navigate('SignIn') : openCountryPicker,
  };
}
