import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { ProfileFields, type ProfileFieldsHandle } from '@/components/profiles/ProfileFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import type { ProfileUpdate } from '@/utils/profiles/profile';
import { createProfileFormSchema, type ProfileFormValues } from '@/utils/profiles/profileForm';
import { getSaveErrorAdvice } from '@/utils/profiles/saveError';

const SAVE_ERROR_TITLE = 'Could not save the profile';

type ProfileEditorProps = {
  /** Null for a new profile. */
  profileId: string | null;
  initialValues: ProfileFormValues;
  /** The editor closes when this resolves, and keeps the form when it rejects. */
  onSave: (update: ProfileUpdate) => Promise<unknown>;
};

export function ProfileEditor({
  profileId,
  initialValues,
  onSave,
}: ProfileEditorProps): ReactElement {
  const router = useRouter();
  const { profileStore } = useServices();
  const { shouldSavePasswords } = useSettings();
  const { showToast } = useToast();
  // Built once: after a save, the new profile's own name would count as taken.
  const [schema] = useState(() => {
    const otherProfiles = profileStore.getValue().profiles.filter(({ id }) => id !== profileId);
    const otherProfileNames = otherProfiles.map(({ name }) => name);
    return createProfileFormSchema({ otherProfileNames, shouldSavePasswords });
  });
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(schema),
    // The field can be in a collapsed card, so showFirstError focuses it.
    shouldFocusError: false,
  });
  const fieldsRef = useRef<ProfileFieldsHandle>(null);
  const [saveErrorAdvice, setSaveErrorAdvice] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  // An effect, so that UnsavedChangesGuard has rendered with isSaved before the screen is removed.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved, router]);

  async function saveProfile(update: ProfileUpdate): Promise<void> {
    Keyboard.dismiss();
    try {
      await onSave(update);
      showToast({ tone: 'success', title: `Saved “${update.name}”` });
      setIsSaved(true);
    } catch (error) {
      setSaveErrorAdvice(getSaveErrorAdvice(error));
      AccessibilityInfo.announceForAccessibility(SAVE_ERROR_TITLE);
    }
  }

  async function submitForm(): Promise<void> {
    setSaveErrorAdvice(null);
    await form.handleSubmit(saveProfile, (errors) => fieldsRef.current?.showFirstError(errors))();
  }

  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <>
            {saveErrorAdvice !== null && (
              <Banner tone="danger" title={SAVE_ERROR_TITLE} message={saveErrorAdvice} />
            )}
            <Button
              label="Save"
              isBusy={form.formState.isSubmitting || isSaved}
              onPress={submitForm}
            />
          </>
        }
      >
        {profileId === null ? (
          <ScreenHeader
            title="New profile"
            trailing={
              <Button
                label="Import"
                variant="text"
                isCompact
                onPress={() => router.replace('/profiles/import')}
              />
            }
          />
        ) : (
          <ScreenHeader title="Edit profile" />
        )}
        <ProfileFields ref={fieldsRef} />
      </Screen>
      <DirtyFormGuard isSaved={isSaved} />
    </FormProvider>
  );
}

/** A component of its own, so that a change of `isDirty` renders no target card. */
function DirtyFormGuard({ isSaved }: { isSaved: boolean }): ReactElement {
  const { isDirty } = useFormState();
  return (
    <UnsavedChangesGuard
      hasUnsavedChanges={isDirty && !isSaved}
      message="Your changes to this profile have not been saved."
    />
  );
}
