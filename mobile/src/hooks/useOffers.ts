import { MINUTE_MS, type Offer } from '@home-nursing/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { fetchOffers, OFFERS_KEY, refreshHall, updateViewpoint } from '@/src/services/offers';

import { usePagedData } from './useServerData';

export function useOffers(): ReturnType<typeof usePagedData<Offer>> {
  return usePagedData(OFFERS_KEY, fetchOffers);
}

/** No event tells that an order's time has gone by, that she has moved, or that a visit no longer clashes. */
export function useHallUpkeep(): void {
  useFocusEffect(
    useCallback(() => {
      void refreshHall();
      void updateViewpoint();
      const timer = setInterval(() => void refreshHall(), MINUTE_MS);
      return () => clearInterval(timer);
    }, []),
  );
}
