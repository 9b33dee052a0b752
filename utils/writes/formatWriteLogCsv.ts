import dayjs from 'dayjs';

import { formatCsv } from '@/utils/csv/formatCsv';
import type { WriteRequest } from '@/utils/writes/writeLogStore';
import { getWriteResultText } from '@/utils/writes/writeText';

const HEADER = [
  'Time',
  'Profile',
  'Turbine',
  'Serial number',
  'Item',
  'Variable',
  'Old value',
  'New value',
  'Unit',
  'Result',
  'Message',
];

const DISPLAYED_NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;

/** As text, a negative number would not be a number in a spreadsheet. */
function getValueCell(valueText: string): string | number {
  return DISPLAYED_NUMBER_PATTERN.test(valueText) ? Number(valueText) : valueText;
}

function getRow(entry: WriteRequest): (string | number)[] {
  const { label, detail } = getWriteResultText(entry);
  return [
    dayjs(entry.sentAt).format(),
    entry.profileName,
    entry.targetLabel,
    entry.serialNumber ?? '',
    entry.itemName,
    entry.variableId,
    getValueCell(entry.oldValue),
    getValueCell(entry.newValue),
    entry.unit,
    label,
    detail,
  ];
}

export function formatWriteLogCsv(entries: WriteRequest[]): string {
  return formatCsv([HEADER, ...entries.map(getRow)]);
}
