import type { Nurse, ProfileChange } from '@home-nursing/domain';
import type { UseMutationResult } from '@tanstack/react-query';

import { changeProfile, fetchProfile } from '@/src/services/profile';

import { useServerData, type ServerData } from './useServerData';
import { useSettingChange } from './useWorkSettings';

export function useNurse(): ServerData<Nurse> {
  return useServerData(['me'], fetchProfile);
}

export function useProfileChange(): UseMutationResult<Nurse, Error, ProfileChange> {
  return useSettingChange('me', changeProfile);
}
