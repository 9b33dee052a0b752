import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { RowIssue } from '@/utils/transfer/parseTable';

type PreviewIssueRowProps = { issue: RowIssue; color: 'danger' | 'warning' };

export function PreviewIssueRow({ issue, color }: PreviewIssueRowProps): ReactElement {
  const lineText = `Line ${issue.lineNumber}`;
  return (
    <ListRow
      title={issue.label ? `${lineText} · ${issue.label}` : lineText}
      titleColor={color}
      subtitle={issue.message}
      leading={<Icon icon={TriangleAlert} color={color} />}
    />
  );
}
