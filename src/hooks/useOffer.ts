import { useEffect } from 'react';

import { selectDateKey } from '@/store/clock/slice';
import { dismissOffer, type OfferName, recordOffer, selectIsOfferOpen } from '@/store/device/slice';

import { useAppDispatch, useAppSelector } from './useAppStore';

/** An offer is open on the first night that it is mounted, until the user dismisses it. */
export function useOffer(name: OfferName) {
  const dispatch = useAppDispatch();
  const dateKey = useAppSelector(selectDateKey);
  const isOpen = useAppSelector(state => selectIsOfferOpen(state, name, dateKey));

  useEffect(() => {
    dispatch(recordOffer({ name, dateKey }));
  }, [dispatch, name, dateKey]);

  return { isOpen, closeOffer: () => dispatch(dismissOffer({ name, dateKey })) };
}
