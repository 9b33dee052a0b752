import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactElement {
  const router = useRouter();
  return (
    <Screen footer={<Button label="Go to profiles" onPress={() => router.dismissTo('/')} />}>
      <EmptyState
        icon={Signpost}
        title="This screen does not exist"
        message="Go back to your profiles and choose a turbine from there."
      />
    </Screen>
  );
}
