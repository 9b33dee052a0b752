import { MAX_TARGET_COUNT } from '@/utils/profiles/profile';
import { formatCount } from '@/utils/text/formatCount';
import type { ParsedImport } from '@/utils/transfer/parseTable';
import type { ImportPlan } from '@/utils/transfer/planImport';

const MAX_LISTED_ITEM_COUNT = 10;

function formatList(items: (string | number)[]): string {
  const text = items.slice(0, MAX_LISTED_ITEM_COUNT).join(', ');
  const omittedCount = items.length - MAX_LISTED_ITEM_COUNT;
  return omittedCount > 0 ? `${text} and ${omittedCount} more` : text;
}

export function formatPlanSize({ targetCount, profiles }: ImportPlan): string {
  return `${formatCount(targetCount, 'target')} in ${formatCount(profiles.length, 'profile')}`;
}

export function getImportButtonLabel({ targetCount, invalidRows }: ImportPlan): string {
  const label = `Import ${formatCount(targetCount, 'target')}`;
  return invalidRows.length === 0
    ? label
    : `${label}, skip ${formatCount(invalidRows.length, 'row')}`;
}

export function getImportNotes(
  { skippedLineNumbers, ignoredColumnNames }: ParsedImport,
  plan: ImportPlan,
): string[] {
  const notes: string[] = [];
  if (plan.hasSplitProfile) {
    notes.push(
      `A profile holds ${MAX_TARGET_COUNT} targets, so a larger park becomes numbered profiles.`,
    );
  }
  if (skippedLineNumbers.length > 0) {
    const noun = skippedLineNumbers.length === 1 ? 'line' : 'lines';
    notes.push(`Skipped as a title or note: ${noun} ${formatList(skippedLineNumbers)}.`);
  }
  if (ignoredColumnNames.length > 0) {
    notes.push(`Columns not used: ${formatList(ignoredColumnNames)}.`);
  }
  return notes;
}
