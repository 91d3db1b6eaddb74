import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type Services, useServices } from '.';
import type { PermissionService, PermissionState } from './permissions';

/** The name of a service that needs a permission. */
export type PermissionOwner = {
  [Name in keyof Services]: Services[Name] extends PermissionService ? Name : never;
}[keyof Services];

interface Permission {
  /** Undefined while loading. It is read again on return to the foreground. */
  permission: PermissionState | undefined;
  requestPermission: () => Promise<PermissionState>;
}

export function usePermission(owner: PermissionOwner): Permission {
  const service: PermissionService = useServices()[owner];
  const queryClient = useQueryClient();
  const queryKey = ['permission', owner];
  const { data: permission } = useQuery({ queryKey, queryFn: () => service.getPermission() });

  async function requestPermission() {
    const state = await service.requestPermission();
    // A read that began before the answer would overwrite it.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, state);
    return state;
  }

  return { permission, requestPermission };
}

/**
 * Requests an undetermined permission, and returns undefined until the user has answered. It
 * requests only once, since a first refusal on Android leaves the permission undetermined.
 */
export function useRequestedPermission(owner: PermissionOwner): PermissionState | undefined {
  const { permission, requestPermission } = usePermission(owner);
  const {
    mutate: startRequest,
    isIdle,
    isPending,
  } = useMutation({ mutationFn: requestPermission });
  const shouldRequest = permission === 'undetermined' && isIdle;
  useEffect(() => {
    if (shouldRequest) startRequest();
  }, [shouldRequest, startRequest]);
  return shouldRequest || isPending ? undefined : permission;
}
