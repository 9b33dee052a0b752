import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import { useProfileForm, useRevalidateLabels } from '@/hooks/useProfileForm';
import type { Credentials } from '@/utils/controller/controllerClient';
import { createBlankTarget, createTargetCopy } from '@/utils/profiles/targetDefaults';

type ProfileTargets = {
  /** One React key for each target, stable across moves. */
  targetKeys: string[];
  /** At most one card is expanded. It stays expanded when it or another card moves. */
  expandedIndex: number | null;
  setExpandedIndex: (index: number | null) => void;
  appendBlankTarget: () => void;
  appendTargetCopy: (sourceIndex: number) => void;
  swapTargets: (index: number, otherIndex: number) => void;
  removeTarget: (index: number) => void;
  setAllCredentials: (credentials: Credentials) => void;
};

/** The target list of the profile editor. */
export function useProfileTargets(): ProfileTargets {
  const { control, getValues, setValue, clearErrors } = useProfileForm();
  const { fields, append, swap, remove } = useFieldArray({ control, name: 'targets' });
  const revalidateLabels = useRevalidateLabels();
  const [expandedIndex, setExpandedIndex] = useState(fields.length === 1 ? 0 : null);

  return {
    targetKeys: fields.map(({ id }) => id),
    expandedIndex,
    setExpandedIndex,
    appendBlankTarget() {
      append(createBlankTarget(getValues('targets').at(-1)), { shouldFocus: false });
    },
    appendTargetCopy(sourceIndex) {
      const copy = createTargetCopy(getValues(`targets.${sourceIndex}`), getValues('targets'));
      append(copy, { shouldFocus: false });
    },
    swapTargets(index, otherIndex) {
      swap(index, otherIndex);
      if (expandedIndex === index) setExpandedIndex(otherIndex);
      if (expandedIndex === otherIndex) setExpandedIndex(index);
    },
    removeTarget(index) {
      remove(index);
      revalidateLabels();
      if (expandedIndex === null || expandedIndex < index) return;
      setExpandedIndex(expandedIndex === index ? null : expandedIndex - 1);
    },
    setAllCredentials({ login, password }) {
      for (const index of fields.keys()) {
        setValue(`targets.${index}.login`, login, { shouldDirty: true });
        setValue(`targets.${index}.password`, password, { shouldDirty: true });
        clearErrors([`targets.${index}.login`, `targets.${index}.password`]);
      }
    },
  };
}
