import type { Availability, Nurse, Offerings, Page, ProfileChange, ServiceItem } from '@home-nursing/domain';

import { api } from './api';
import { jpegPart } from './jpegPart';
import { compressPhoto, pickPhotos, type PhotoSource } from './photos';
import { discardTemporary } from './temporaryFiles';

export const fetchProfile = (): Promise<Nurse> => api.get('/me');
export const changeProfile = (change: ProfileChange): Promise<Nurse> => api.put('/me', change);
export const fetchOfferings = (): Promise<Offerings> => api.get('/me/offerings');
export const saveOfferings = (offerings: Offerings): Promise<Offerings> => api.put('/me/offerings', offerings);
export const fetchAvailability = (): Promise<Availability> => api.get('/me/availability');
export const saveAvailability = (hours: Availability): Promise<Availability> => api.put('/me/availability', hours);

export async function fetchCatalogue(): Promise<ServiceItem[]> {
  return (await api.get<Page<ServiceItem>>('/catalogue')).items;
}

/** Null if she backs out of choosing. */
export async function replacePortrait(source: PhotoSource): Promise<Nurse | null> {
  const [picked] = await pickPhotos(source);
  if (!picked) return null;
  const uri = await compressPhoto(picked);
  const form = new FormData();
  form.append('file', await jpegPart(uri));
  return api.put<Nurse>('/me/photo', form).finally(() => discardTemporary(uri));
}
