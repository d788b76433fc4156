import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { PageProps } from '@/router/types';
import { selectIsPro } from '@/store/entitlement/slice';
import { showSnackbar } from '@/store/snackbar/slice';

import { PlanChooser } from './PlanChooser';

export function PaywallPage({ navigation }: PageProps<'Paywall'>) {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const isFocused = useIsFocused();

  // Pro arrives by a purchase, a restore, or signing in to an account that already has it.
  useEffect(() => {
    if (isPro && isFocused) {
      navigation.goBack();
      dispatch(showSnackbar('Pro is on. Search as much as you like.'));
    }
  }, [dispatch, isFocused, isPro, navigation]);

  return <PlanChooser />;
}
