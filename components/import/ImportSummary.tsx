import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useSettings } from '@/hooks/useSettings';
import { formatCount } from '@/utils/text/formatCount';
import { formatPlanSize, getImportNotes } from '@/utils/transfer/importText';
import type { ParsedImport } from '@/utils/transfer/parseTable';
import type { ImportPlan } from '@/utils/transfer/planImport';

type ImportSummaryProps = { parsedImport: ParsedImport; plan: ImportPlan };

export function ImportSummary({ parsedImport, plan }: ImportSummaryProps): ReactElement {
  const { shouldSavePasswords } = useSettings();

  if (plan.targetCount === 0) {
    return (
      <Banner
        tone="danger"
        title="No row can be imported"
        message="Correct the lines below in your list, then preview it again."
      />
    );
  }
  return (
    <>
      <Banner
        tone="accent"
        icon={ListChecks}
        title={formatPlanSize(plan)}
        message={getImportNotes(parsedImport, plan).join('\n')}
      />
      {plan.invalidRows.length > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(plan.invalidRows.length, 'row')} cannot be imported`}
          message="The causes are listed below. Go back to correct the list, or import the rest."
        />
      )}
      {plan.warnings.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(plan.warnings.length, 'warning')} to check below`}
        />
      )}
      {!shouldSavePasswords && (
        <Banner
          tone="neutral"
          icon={KeyRound}
          title="No password is saved"
          message="“Clear saved passwords” is on, so Uptower asks when you connect."
        />
      )}
    </>
  );
}
