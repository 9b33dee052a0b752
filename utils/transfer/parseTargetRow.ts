import type { z } from 'zod';

import { unescapeFormula } from '@/utils/csv/formulaEscape';
import { getCell, isBlank, type CsvRow } from '@/utils/csv/parseCsv';
import { parseHost } from '@/utils/hosts/parseHost';
import { DEFAULT_PORT, type Route } from '@/utils/profiles/profile';
import {
  labelSchema,
  loginSchema,
  portTextSchema,
  profileNameSchema,
} from '@/utils/profiles/profileFields';
import { hasDottedName, isPlaceholder } from '@/utils/transfer/cellPatterns';
import { getKeyword, type ImportField } from '@/utils/transfer/columnNames';
import type { Table } from '@/utils/transfer/findTable';

const EXTRA_CELLS_MESSAGE =
  'This row has more cells than the table has columns. Remove them, or give their columns a name.';
const NOT_AN_ADDRESS_MESSAGE =
  'The address is not an IP address. If it is a hostname, name its column “Host”.';

const ROUTES_BY_KEYWORD = new Map<string, Route>([
  ['direct', 'direct'],
  ['park', 'park'],
  ['parknetwork', 'park'],
]);

/** A null field is missing from the source, and the preview asks for it. */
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

/** `message` is user text. It quotes no cell, because a misplaced cell can be a password. */
type TargetRowResult = { isValid: true; row: TargetRow } | { isValid: false; message: string };

function requiresDottedHost({ hasIpAddresses, headerCells, columnIndexes }: Table): boolean {
  const isNamedHost = headerCells.some(
    (cell, index) => index === columnIndexes.host && /host/i.test(cell),
  );
  return hasIpAddresses && !isNamedHost;
}

/** Applies the editor's rules to one row, and reports every invalid cell of it. */
export function parseTargetRow(csvRow: CsvRow, table: Table): TargetRowResult {
  const { cells, lineNumber } = csvRow;
  if (!cells.slice(table.columnCount).every(isBlank)) {
    return { isValid: false, message: EXTRA_CELLS_MESSAGE };
  }

  const errorMessages: string[] = [];

  function getText(field: ImportField): string {
    return getCell(csvRow, table.columnIndexes[field]);
  }

  function parseField<Value>(field: ImportField, schema: z.ZodType<Value>): Value | null {
    const result = schema.safeParse(unescapeFormula(getText(field)));
    if (result.success) return result.data;
    errorMessages.push(...result.error.issues.map(({ message }) => message));
    return null;
  }

  function parseOptionalField<Value>(field: ImportField, schema: z.ZodType<Value>): Value | null {
    return isBlank(getText(field)) ? null : parseField(field, schema);
  }

  function parsePortField(hostPort: number | null): number {
    const port = parseOptionalField('port', portTextSchema);
    if (port !== null && hostPort !== null && port !== hostPort) {
      errorMessages.push(`The host names port ${hostPort}, and the port column another.`);
    }
    return port ?? hostPort ?? DEFAULT_PORT;
  }

  function parseRouteField(): Route | null {
    if (isBlank(getText('route'))) return null;
    const route = ROUTES_BY_KEYWORD.get(getKeyword(getText('route')));
    if (!route) errorMessages.push('The route must be “direct” or “park”.');
    return route ?? null;
  }

  const label = parseField('label', labelSchema);
  const address = parseHost(getText('host'));
  if (!address.isValid) {
    errorMessages.push(address.message);
  } else if (!hasDottedName(address.host) && requiresDottedHost(table)) {
    errorMessages.push(NOT_AN_ADDRESS_MESSAGE);
  }
  const port = parsePortField(address.isValid ? address.port : null);
  const route = parseRouteField();
  const login = parseOptionalField('login', loginSchema);
  const profileName = parseOptionalField('profile', profileNameSchema);
  const passwordText = getText('password');
  const password = isBlank(passwordText) || isPlaceholder(passwordText) ? null : passwordText;

  if (label === null || !address.isValid || errorMessages.length > 0) {
    return { isValid: false, message: errorMessages.join('\n') };
  }
  return {
    isValid: true,
    row: { lineNumber, label, host: address.host, port, profileName, route, login, password },
  };
}
