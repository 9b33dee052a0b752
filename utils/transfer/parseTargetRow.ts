import type { z } from 'zod';

import { unescapeFormula } from '@/utils/csv/formulaEscape';
import { isBlank, type CsvRow } from '@/utils/csv/parseCsv';
import { parseHost } from '@/utils/hosts/parseHost';
import { normalizeName } from '@/utils/profiles/names';
import { DEFAULT_PORT, type Route } from '@/utils/profiles/profile';
import {
  labelSchema,
  loginSchema,
  portTextSchema,
  profileNameSchema,
} from '@/utils/profiles/profileFields';
import { getKeyword, type ImportField } from '@/utils/transfer/columnNames';
import type { Table } from '@/utils/transfer/findTable';

const MAX_EXCERPT_LENGTH = 48;
const EXTRA_CELLS_MESSAGE =
  'This row has more cells than the table has columns. Remove them, or give their columns a name.';

const ROUTES_BY_KEYWORD = new Map<string, Route>([
  ['direct', 'direct'],
  ['park', 'park'],
  ['parknetwork', 'park'],
]);

/** A null field is blank in the source, and the preview asks for it. */
export type TargetRow = {
  lineNumber: number;
  label: string;
  host: string;
  port: number;
  profileName: string | null;
  route: Route | null;
  login: string | null;
  password: string | null;
};

/** `label` and `message` are user text. `label` is empty if the row has none. */
export type RowIssue = { lineNumber: number; label: string; message: string };

type TargetRowResult = { isValid: true; row: TargetRow } | { isValid: false; issue: RowIssue };

function getExcerpt(cell: string): string {
  const text = normalizeName(cell);
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

function formatCellError(fieldName: string, cell: string, message: string): string {
  // An address with an @ can hold a password, as in http://login:password@host.
  if (isBlank(cell) || cell.includes('@')) return message;
  return `${fieldName} “${getExcerpt(cell)}”: ${message}`;
}

/** Applies the editor's rules to one row, and reports every invalid cell of it. */
export function parseTargetRow({ cells, lineNumber }: CsvRow, table: Table): TargetRowResult {
  if (!cells.slice(table.columnCount).every(isBlank)) {
    // The label is withheld, because a shifted row can have its password in that column.
    return { isValid: false, issue: { lineNumber, label: '', message: EXTRA_CELLS_MESSAGE } };
  }

  const errorMessages: string[] = [];

  function getCell(field: ImportField): string {
    const index = table.columnIndexes[field];
    return index === undefined ? '' : (cells[index] ?? '');
  }

  function parseText(field: ImportField, schema: z.ZodType<string>): string | null {
    const result = schema.safeParse(unescapeFormula(getCell(field)));
    if (result.success) return result.data;
    errorMessages.push(...result.error.issues.map(({ message }) => message));
    return null;
  }

  function parseOptionalText(field: ImportField, schema: z.ZodType<string>): string | null {
    return isBlank(getCell(field)) ? null : parseText(field, schema);
  }

  function parsePortCell(hostPort: number | null): number {
    const cell = getCell('port');
    if (isBlank(cell)) return hostPort ?? DEFAULT_PORT;
    // Tools that hold numbers as floats export port 80 as 80.0.
    const result = portTextSchema.safeParse(cell.replace(/\.0$/, ''));
    const messages = result.error?.issues.map(({ message }) => message) ?? [];
    if (result.success && hostPort !== null && hostPort !== result.data) {
      messages.push(`The host names port ${hostPort}. Remove one of the two.`);
    }
    errorMessages.push(...messages.map((message) => formatCellError('Port', cell, message)));
    return result.data ?? DEFAULT_PORT;
  }

  function parseRouteCell(): Route | null {
    const cell = getCell('route');
    if (isBlank(cell)) return null;
    const route = ROUTES_BY_KEYWORD.get(getKeyword(cell));
    if (!route) errorMessages.push(formatCellError('Route', cell, 'Enter “direct” or “park”.'));
    return route ?? null;
  }

  const label = parseText('label', labelSchema);
  const address = parseHost(getCell('host'));
  if (!address.isValid)
    errorMessages.push(formatCellError('Host', getCell('host'), address.message));
  const port = parsePortCell(address.isValid ? address.port : null);
  const route = parseRouteCell();
  const login = parseOptionalText('login', loginSchema);
  const profileName = parseOptionalText('profile', profileNameSchema);
  const password = isBlank(getCell('password')) ? null : getCell('password');

  if (label === null || !address.isValid || errorMessages.length > 0) {
    const message = errorMessages.join('\n');
    return { isValid: false, issue: { lineNumber, label: getExcerpt(getCell('label')), message } };
  }
  return {
    isValid: true,
    row: { lineNumber, label, host: address.host, port, profileName, route, login, password },
  };
}
