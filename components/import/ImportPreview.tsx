import type { FlashListRef } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { ImportDefaultsFields } from '@/components/import/ImportDefaultsFields';
import { ImportSummary } from '@/components/import/ImportSummary';
import { PreviewList } from '@/components/import/PreviewList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useImportForm } from '@/hooks/useImportForm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { getSaveErrorAdvice } from '@/utils/profiles/saveError';
import { formatCount } from '@/utils/text/formatCount';
import type { ImportDefaults } from '@/utils/transfer/importDefaults';
import { getImportButtonLabel } from '@/utils/transfer/importText';
import type { ParsedImport } from '@/utils/transfer/parseTable';
import type { PreviewItem } from '@/utils/transfer/previewItems';

const SAVE_ERROR_TITLE = 'Nothing was imported';

type ImportPreviewProps = {
  parsedImport: ParsedImport;
  initialDefaults: ImportDefaults;
  /** Receives the typed values, so that they survive a correction of the list. */
  onBack: (defaults: ImportDefaults) => void;
};

export function ImportPreview({
  parsedImport,
  initialDefaults,
  onBack,
}: ImportPreviewProps): ReactElement {
  const router = useRouter();
  const { profileStore } = useServices();
  const { showToast } = useToast();
  const { form, missingFields, previewPlan, createPlan } = useImportForm(
    parsedImport,
    initialDefaults,
  );
  const { isSubmitting } = form.formState;
  const listRef = useRef<FlashListRef<PreviewItem>>(null);
  const [saveErrorAdvice, setSaveErrorAdvice] = useState<string | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  function leavePreview(): void {
    if (!isSubmitting) onBack(form.getValues());
  }

  usePreventRemove(!isSaved, leavePreview);
  // An effect, so that usePreventRemove has seen isSaved before the screen is removed.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved, router]);

  async function saveProfiles(defaults: ImportDefaults): Promise<void> {
    Keyboard.dismiss();
    setSaveErrorAdvice(null);
    const plan = createPlan(defaults);
    try {
      await profileStore.addProfiles(plan.profiles);
      showToast({ tone: 'success', title: `Imported ${formatCount(plan.targetCount, 'target')}` });
      setIsSaved(true);
    } catch (error) {
      setSaveErrorAdvice(getSaveErrorAdvice(error));
      AccessibilityInfo.announceForAccessibility(SAVE_ERROR_TITLE);
    }
  }

  function scrollToFields(): void {
    listRef.current?.scrollToTop();
  }

  const footer =
    previewPlan.targetCount === 0 ? (
      <Button label="Correct the list" onPress={leavePreview} />
    ) : (
      <>
        {saveErrorAdvice !== null && (
          <Banner tone="danger" title={SAVE_ERROR_TITLE} message={saveErrorAdvice} />
        )}
        <Button
          label={getImportButtonLabel(previewPlan)}
          isBusy={isSubmitting || isSaved}
          onPress={() => void form.handleSubmit(saveProfiles, scrollToFields)()}
        />
        <DoubleTapGuard />
      </>
    );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Import preview" />
      <PreviewList ref={listRef} plan={previewPlan}>
        <ImportSummary parsedImport={parsedImport} plan={previewPlan} />
        <ImportDefaultsFields form={form} missingFields={missingFields} />
      </PreviewList>
    </Screen>
  );
}
