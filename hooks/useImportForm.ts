import { zodResolver } from '@hookform/resolvers/zod';
import { useDeferredValue, useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { normalizeName } from '@/utils/profiles/names';
import {
  createImportDefaultsSchema,
  getMissingFields,
  type ImportDefaults,
  type MissingFields,
} from '@/utils/transfer/importDefaults';
import type { ParsedImport } from '@/utils/transfer/parseTable';
import { planImport, type ImportPlan } from '@/utils/transfer/planImport';

type ImportForm = {
  form: UseFormReturn<ImportDefaults>;
  missingFields: MissingFields;
  /** Follows the unvalidated fields, and can lag behind them while the user types. */
  previewPlan: ImportPlan;
  createPlan: (defaults: ImportDefaults) => ImportPlan;
};

export function useImportForm(
  parsedImport: ParsedImport,
  initialDefaults: ImportDefaults,
): ImportForm {
  const { profileStore } = useServices();
  const { shouldSavePasswords } = useSettings();
  // Read once: after the save, the names of the imported profiles would count as taken.
  const [existingNames] = useState(() => profileStore.getValue().profiles.map(({ name }) => name));
  const missingFields = getMissingFields(parsedImport.rows, shouldSavePasswords);
  const form = useForm({
    defaultValues: initialDefaults,
    resolver: zodResolver(createImportDefaultsSchema(missingFields)),
  });

  const typedDefaults = useDeferredValue(useWatch({ control: form.control }));
  const previewPlan = useMemo(() => {
    const defaults = { ...initialDefaults, ...typedDefaults };
    const profileName = normalizeName(defaults.profileName) || 'Unnamed profile';
    return planImport(parsedImport, { ...defaults, profileName }, existingNames);
  }, [parsedImport, initialDefaults, typedDefaults, existingNames]);

  return {
    form,
    missingFields,
    previewPlan,
    createPlan: (defaults) => planImport(parsedImport, defaults, existingNames),
  };
}
