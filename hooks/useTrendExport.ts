import dayjs from 'dayjs';

import { useMenu } from '@/hooks/useMenu';
import { useSession } from '@/hooks/useSession';
import { useShareCsv } from '@/hooks/useShareCsv';
import { formatCsv } from '@/utils/csv/formatCsv';
import { createTrendRows } from '@/utils/trends/trendCsv';

/** Returns a function that opens the share sheet with all recorded samples as CSV. */
export function useTrendExport(): () => Promise<void> {
  const { connection, trendStore } = useSession();
  const menu = useMenu();
  const shareCsv = useShareCsv();

  return () =>
    shareCsv(
      `${connection.target.label} trends ${dayjs().format('YYYY-MM-DD HHmmss')}`,
      formatCsv(createTrendRows(trendStore.getState(), menu)),
    );
}
