import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { ConfirmationButtons } from '@/components/writes/ConfirmationButtons';
import { ConfirmationDetails } from '@/components/writes/ConfirmationDetails';
import { DraftFields } from '@/components/writes/DraftFields';
import { useSession, useSessionStatus } from '@/hooks/useSession';
import { useWriteDraft } from '@/hooks/useWriteDraft';
import { useWriteFlow } from '@/hooks/useWriteFlow';
import { useWriteReading } from '@/hooks/useWriteReading';
import type { MenuItem } from '@/utils/menu/menu';
import { getMenuPath } from '@/utils/menu/searchMenu';
import type { VariableValue } from '@/utils/variables/variable';
import { getWriteRestriction } from '@/utils/writes/writePermission';
import { RESTRICTION_TEXTS } from '@/utils/writes/writeText';

type EditValueSheetProps = {
  item: MenuItem;
  /** A value from the write log that fills in the draft. */
  restoredValue?: VariableValue;
  onClose: () => void;
};

/** Each step renders the same `Sheet`, because iOS presents and dismisses one modal at a time. */
export function EditValueSheet({
  item,
  restoredValue,
  onClose,
}: EditValueSheetProps): ReactElement {
  const { definition } = item;
  const { target } = useSession().connection;
  const restriction = useSessionStatus((status) => getWriteRestriction(definition, status));
  const { reading, isLoading } = useWriteReading(definition.id);
  const draft = useWriteDraft(definition, { currentValue: reading.value, restoredValue });
  const { step, showConfirmation, returnToDraft, confirmWrite } = useWriteFlow(onClose);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function reviewDraft(): void {
    draft.submit((newValue) => {
      Keyboard.dismiss();
      showConfirmation({ item, oldReading: reading, newValue, hasSeenChange: false });
    });
  }

  function requestClose(): void {
    if (draft.hasTypedText) setIsConfirmingDiscard(true);
    else onClose();
  }

  function cancelDiscard(): void {
    setIsConfirmingDiscard(false);
    returnToDraft();
  }

  if (isConfirmingDiscard) {
    return (
      <Sheet
        title="Discard the new value?"
        subtitle="It has not been written to the controller."
        onClose={cancelDiscard}
      >
        <Button label="Discard" variant="danger" onPress={onClose} />
        <Button label="Keep editing" variant="neutral" onPress={cancelDiscard} />
      </Sheet>
    );
  }

  const restrictionBanner = restriction && (
    <Banner tone="warning" {...RESTRICTION_TEXTS[restriction]} />
  );

  if (step) {
    return (
      <Sheet
        title="Confirm change"
        subtitle={item.name}
        // Closing during a write would look like cancelling it, which is not possible.
        isCloseDisabled={step.phase !== 'ready'}
        onClose={requestClose}
      >
        {step.phase !== 'writing' && restrictionBanner}
        <ConfirmationDetails step={step} />
        {/* In the footer, Confirm would stay in view while the values are scrolled out of it. */}
        <ConfirmationButtons
          phase={step.phase}
          isRestricted={restriction !== null}
          onConfirm={confirmWrite}
          onBack={returnToDraft}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={item.name}
      subtitle={[target.label, getMenuPath(item)].filter(Boolean).join(' · ')}
      onClose={requestClose}
      footer={
        <>
          {draft.hint !== undefined && <FieldError message={draft.hint} />}
          <Button
            label="Write"
            isDisabled={!draft.isValid || isLoading || restriction !== null}
            onPress={reviewDraft}
          />
        </>
      }
    >
      {restrictionBanner}
      <DraftFields definition={definition} reading={reading} draft={draft} />
    </Sheet>
  );
}
