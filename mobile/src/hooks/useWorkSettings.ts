import type { Availability, Offerings, ServiceItem } from '@home-nursing/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  fetchAvailability,
  fetchCatalogue,
  fetchOfferings,
  saveAvailability,
  saveOfferings,
} from '@/src/services/profile';
import { queryClient, refetchAfresh } from '@/src/services/queryClient';

import { useServerData, type ServerData } from './useServerData';

/** Saves something that matching depends on, so the hall is fetched again. */
export function useSettingChange<Saved, Change>(
  key: string,
  save: (change: Change) => Promise<Saved>,
): UseMutationResult<Saved, Error, Change> {
  return useMutation({
    mutationFn: save,
    onSuccess: async (saved) => {
      await queryClient.cancelQueries({ queryKey: [key] });
      queryClient.setQueryData([key], saved);
      void refetchAfresh(['hall']);
    },
  });
}

export function useOfferings(): ServerData<Offerings> {
  return useServerData(['offerings'], fetchOfferings);
}

export function useOfferingsChange(): UseMutationResult<Offerings, Error, Offerings> {
  return useSettingChange('offerings', saveOfferings);
}

export function useAvailability(): ServerData<Availability> {
  return useServerData(['availability'], fetchAvailability);
}

export function useAvailabilityChange(): UseMutationResult<Availability, Error, Availability> {
  return useSettingChange('availability', saveAvailability);
}

export function useCatalogue(): ServerData<ServiceItem[]> {
  return useServerData(['catalogue'], fetchCatalogue);
}
