import { useRouter } from 'expo-router';

import { useServices } from '@/hooks/useServices';
import { useShareCsv } from '@/hooks/useShareCsv';
import { useToast } from '@/hooks/useToast';
import type { Profile } from '@/utils/profiles/profile';
import { getSaveErrorAdvice } from '@/utils/profiles/saveError';
import { formatProfileCsv } from '@/utils/transfer/formatProfileCsv';

type ProfileActions = {
  openProfile: (profile: Profile) => void;
  editProfile: (profile: Profile) => void;
  duplicateProfile: (profile: Profile) => Promise<void>;
  exportProfile: (profile: Profile) => Promise<void>;
  deleteProfile: (profile: Profile) => Promise<void>;
};

/** The asynchronous actions never reject: each reports its outcome in a toast. */
export function useProfileActions(): ProfileActions {
  const router = useRouter();
  const { profileStore } = useServices();
  const { showToast } = useToast();
  const shareCsv = useShareCsv();

  function showFailure(title: string, error: unknown): void {
    showToast({ tone: 'danger', title, message: getSaveErrorAdvice(error) });
  }

  return {
    openProfile: ({ id }) => router.navigate(`/profiles/${id}`),
    editProfile: ({ id }) => router.navigate(`/profiles/${id}/edit`),
    async duplicateProfile({ id, name }) {
      try {
        const copy = await profileStore.duplicateProfile(id);
        showToast({ tone: 'success', title: `Added “${copy.name}”` });
      } catch (error) {
        showFailure(`Could not duplicate “${name}”`, error);
      }
    },
    exportProfile: (profile) => shareCsv(`${profile.name} targets`, formatProfileCsv(profile)),
    async deleteProfile({ id, name }) {
      try {
        await profileStore.deleteProfile(id);
        showToast({ tone: 'success', title: `Deleted “${name}”` });
      } catch (error) {
        showFailure(`Could not delete “${name}”`, error);
      }
    },
  };
}
