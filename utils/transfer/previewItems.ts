import type { NewTarget } from '@/utils/profiles/profile';
import { formatCount } from '@/utils/text/formatCount';
import type { RowIssue } from '@/utils/transfer/parseTable';
import type { ImportPlan, PlannedProfile } from '@/utils/transfer/planImport';

type PreviewRow =
  { type: 'invalidRow' | 'warning'; issue: RowIssue } | { type: 'target'; target: NewTarget };

export type PreviewItem =
  | { type: 'heading'; title: string; note: string | null }
  | (PreviewRow & { isFirst: boolean; isLast: boolean });

function createSection(title: string, note: string | null, rows: PreviewRow[]): PreviewItem[] {
  if (rows.length === 0) return [];
  return [
    { type: 'heading', title, note },
    ...rows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

function createProfileSection({ name, requestedName, targets }: PlannedProfile): PreviewItem[] {
  return createSection(
    `${name} · ${formatCount(targets.length, 'target')}`,
    name === requestedName ? null : `The name “${requestedName}” is taken. That profile is kept.`,
    targets.map((target) => ({ type: 'target', target })),
  );
}

/** Flattens `plan` for a virtualised list. Problems come first, so a long list cannot hide them. */
export function getPreviewItems({ invalidRows, warnings, profiles }: ImportPlan): PreviewItem[] {
  return [
    ...createSection(
      'Not imported',
      null,
      invalidRows.map((issue) => ({ type: 'invalidRow', issue })),
    ),
    ...createSection(
      'Check before you import',
      null,
      warnings.map((issue) => ({ type: 'warning', issue })),
    ),
    ...profiles.flatMap(createProfileSection),
  ];
}
