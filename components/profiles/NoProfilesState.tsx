import { useRouter } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';

import { ProfilesHeader } from '@/components/profiles/ProfilesHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoProfilesState(): ReactElement {
  const router = useRouter();
  return (
    <>
      <ProfilesHeader />
      <EmptyState
        title="No connection profiles yet"
        message="A profile holds the addresses and logins of a park’s turbines."
      >
        <Button
          label="Import from a spreadsheet"
          variant="secondary"
          icon={FileSpreadsheet}
          isCompact
          onPress={() => router.navigate('/profiles/import')}
        />
      </EmptyState>
    </>
  );
}
