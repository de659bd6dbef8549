import type { Availability, Nurse, Offerings, ProfileChange } from '@home-nursing/domain';

import { api } from './api';

export const fetchProfile = (): Promise<Nurse> => api.get('/me');
export const changeProfile = (change: ProfileChange): Promise<Nurse> => api.put('/me', change);
export const fetchOfferings = (): Promise<Offerings> => api.get('/me/offerings');
export const saveOfferings = (offerings: Offerings): Promise<Offerings> => api.put('/me/offerings', offerings);
export const fetchAvailability = (): Promise<Availability> => api.get('/me/availability');
export const saveAvailability = (hours: Availability): Promise<Availability> => api.put('/me/availability', hours);
