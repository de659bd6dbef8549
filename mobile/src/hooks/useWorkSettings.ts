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

/** The catalogue and her choice from it, which load, fail and refresh as one. */
export function useOfferingChoices(): ServerData<Offerings & { items: ServiceItem[] }> {
  const catalogue = useServerData(['catalogue'], fetchCatalogue);
  const offerings = useOfferings();
  return {
    ...offerings,
    data: offerings.data && catalogue.data && { ...offerings.data, items: catalogue.data },
    failure: offerings.failure ?? catalogue.failure,
    refresh: () => [offerings, catalogue].forEach(({ refresh }) => refresh()),
  };
}
