import { useCallback } from 'react';

import { useShareCsv } from '@/hooks/useShareCsv';
import type { Profile } from '@/utils/profiles/profile';
import { formatProfileCsv } from '@/utils/transfer/formatProfileCsv';

export function useExportProfile(): (profile: Profile) => Promise<void> {
  const shareCsv = useShareCsv();
  return useCallback(
    (profile) => shareCsv(`${profile.name} targets`, formatProfileCsv(profile)),
    [shareCsv],
  );
}
