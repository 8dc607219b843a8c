import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Schemas } from '../api/types';
import type { ContactKind } from '../auth/contacts';
import { useIsSmsAvailable } from '../auth/loginHooks';
import { useSession } from '../session/SessionContext';
import type { StorageKey } from '../storage/JsonStore';
import { useStoredValue } from '../storage/useStoredValue';
import { buildProfileQuery, useProfileQuery } from './profileHooks';

/** True from Profile setup until the user has verified their second contact or skipped that. */
export const verificationOfferKey: StorageKey<boolean> = {
  name: 'isVerificationOffered',
  defaultValue: false,
};

export function getContact(user: Schemas['User'], kind: ContactKind) {
  return kind === 'mobile'
    ? { value: user.mobile, isVerified: user.isMobileVerified }
    : { value: user.email, isVerified: user.isEmailVerified };
}

/** The user's contacts that this server can send a code to. */
export function useReachableContacts() {
  const user = useProfileQuery().data;
  const kinds: ContactKind[] = useIsSmsAvailable()
    ? ['mobile', 'email']
    : ['email'];
  return user ? kinds.map(kind => getContact(user, kind)) : [];
}

/** The contact that Profile setup is offering to verify, if any. */
export function useOfferedContact(): string | null {
  const { cacheStore } = useSession();
  const isOffered = useStoredValue(cacheStore, verificationOfferKey);
  const hasProfile = useProfileQuery().data?.hasProfile;
  const contact =
    useReachableContacts().find(({ isVerified }) => !isVerified)?.value ?? null;

  useEffect(() => {
    if (isOffered && hasProfile && contact === null) {
      cacheStore.remove(verificationOfferKey);
    }
  }, [cacheStore, isOffered, hasProfile, contact]);

  return isOffered ? contact : null;
}

export function useVerifyContact(onVerified: () => void) {
  const { api, queryClient } = useSession();
  return useMutation({
    async mutationFn(body: Schemas['VerifyCodeRequest']) {
      const user = await api.post('/me/contacts', { body });
      onVerified();
      queryClient.setQueryData(buildProfileQuery(api).queryKey, user);
    },
  });
}
