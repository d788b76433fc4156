import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { Plan } from '@/services/types';
import { purchasePlan, restorePurchase, type BillingOutcome } from '@/store/entitlement/thunks';
import { selectIsSignedIn } from '@/store/session/slice';
import type { AsyncAppThunk } from '@/store/types';

const OUTCOME_MESSAGES: Record<BillingOutcome, string | null> = {
  subscribed: null,
  cancelled: "Purchase cancelled. You weren't charged.",
  purchaseFailed: "The purchase didn't go through. Please try again.",
  nothingToRestore: 'This store account has no subscription to restore.',
  restoreFailed: "Couldn't reach the store. Check your connection and try again.",
};

export function useBillingActions() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [isPending, setIsPending] = useState(false);
  const [message, setMessage] = useState<string | null>(null);

  async function runBillingAction(action: AsyncAppThunk<BillingOutcome>): Promise<void> {
    if (!isSignedIn) {
      navigation.navigate('SignIn');
      return;
    }
    setMessage(null);
    setIsPending(true);
    setMessage(OUTCOME_MESSAGES[await dispatch(action)]);
    setIsPending(false);
  }

  return {
    isSignedIn,
    isPending,
    message,
    buyPlan: (plan: Plan) => void runBillingAction(purchasePlan(plan)),
    restoreSubscription: () => void runBillingAction(restorePurchase()),
  };
}
