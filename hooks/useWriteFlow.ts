import { useEffect, useRef, useState } from 'react';

import { useSession } from '@/hooks/useSession';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';
import type { NotWrittenReason, WriteConfirmation } from '@/utils/writes/writer';

/**
 * Longer than a double tap, whose second tap would otherwise land on the confirmation. Unlike the
 * modal's DoubleTapGuard, it disables Confirm, and also when the same confirmation is repeated.
 */
export const CONFIRMATION_GUARD_MS = 500;

export type ConfirmationStep = {
  confirmation: WriteConfirmation;
  /** The step accepts input only while it is `ready`. */
  phase: 'guarded' | 'ready' | 'writing';
  /** Why the previous Confirm changed nothing. */
  notWrittenReason: NotWrittenReason | null;
};

type WriteFlow = {
  /** Null while the user edits the draft. */
  step: ConfirmationStep | null;
  showConfirmation: (confirmation: WriteConfirmation) => void;
  returnToDraft: () => void;
  confirmWrite: () => Promise<void>;
};

/** Leads from a valid draft through its confirmation to one write. */
export function useWriteFlow(onFinished: () => void): WriteFlow {
  const { writer } = useSession();
  const reportOutcome = useWriteFeedback();
  const [step, setStep] = useState<ConfirmationStep | null>(null);
  // Two taps can arrive before the render that disables Confirm.
  const confirmedStepRef = useRef<ConfirmationStep | null>(null);

  useEffect(() => {
    if (step?.phase !== 'guarded') return;
    const timer = setTimeout(() => setStep({ ...step, phase: 'ready' }), CONFIRMATION_GUARD_MS);
    return () => clearTimeout(timer);
  }, [step]);

  function showConfirmation(confirmation: WriteConfirmation): void {
    setStep({ confirmation, phase: 'guarded', notWrittenReason: null });
  }

  async function confirmWrite(): Promise<void> {
    if (step?.phase !== 'ready' || confirmedStepRef.current === step) return;
    confirmedStepRef.current = step;
    const { confirmation } = step;
    setStep({ confirmation, phase: 'writing', notWrittenReason: null });

    const outcome = await writer.writeValue(confirmation);
    reportOutcome(outcome);
    if (outcome.status === 'finished') {
      onFinished();
    } else if (outcome.status === 'valueChanged') {
      showConfirmation({ ...confirmation, oldReading: outcome.reading, hasSeenChange: true });
    } else {
      setStep({ confirmation, phase: 'guarded', notWrittenReason: outcome.reason });
    }
  }

  return { step, showConfirmation, returnToDraft: () => setStep(null), confirmWrite };
}
