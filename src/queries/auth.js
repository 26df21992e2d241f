import { useServices } from '../services/ServicesContext';
import { useApiMutation, useApiQuery } from './api';

export function useRequestCode() {
  return useApiMutation((api, input) => api.post('/auth/code', input));
}

export function useVerifyCode() {
  const { session } = useServices();
  return useApiMutation((api, input) => api.post('/auth/verify', input), {
    onSuccess: ({ token, member }) => session.save({ token, memberId: member?.id ?? null }),
  });
}

export function useMemberships() {
  return useApiQuery('/auth/memberships', { topics: [] });
}

/** Posts to a route after which the token acts as the returned member. */
function useMembershipMutation(path) {
  const { session } = useServices();
  return useApiMutation((api, input) => api.post(path, input), {
    onSuccess: ({ member }) => session.save({ ...session.store.getState(), memberId: member.id }),
  });
}

export function useSelectMembership() {
  return useMembershipMutation('/auth/membership');
}

export function useCreateOrg() {
  return useMembershipMutation('/orgs');
}

/** Returns a function that signs this device out at once, even when the server is unreachable. */
export function useSignOut() {
  const { api, session } = useServices();
  return () => Promise.allSettled([api.post('/auth/logout'), session.clear()]);
}

/** Unlike `useSignOut`, this device stays signed in unless the server confirms. */
export function useSignOutAllDevices() {
  const { session } = useServices();
  return useApiMutation(api => api.post('/auth/logout', { allDevices: true }), {
    onSuccess: session.clear,
  });
}
