import { normalizeSearchText } from '@/utils/text/normalizeSearchText';

// host precedes label, so "Hostname" is the label only beside a better column for the host.
const IMPORT_FIELDS = ['host', 'label', 'profile', 'port', 'route', 'login', 'password'] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

export type ColumnIndexes = Partial<Record<ImportField, number>>;

/** In order of preference: "IP" wins over "Address", which may be a street or Modbus address. */
const COLUMN_NAMES: Record<ImportField, string[]> = {
  host: [
    'controller IP',
    'IP controller',
    'PLC IP',
    'IP PLC',
    'turbine IP',
    'WTG IP',
    'IP',
    'host/IP',
    'IP/host',
    'host',
    'hostname',
    'URL',
    'address',
  ],
  label: [
    'label',
    'target',
    'target label',
    'target name',
    'turbine',
    'turbine name',
    'wind turbine',
    'WTG',
    'WTG name',
    'name',
    'turbine ID',
    'turbine no',
    'turbine number',
    'WTG ID',
    'WTG no',
    'unit',
    'device',
    'asset',
    'hostname',
    'host',
  ],
  profile: [
    'profile',
    'profile name',
    'site',
    'site name',
    'park',
    'park name',
    'wind park',
    'wind farm',
    'farm',
    'project',
  ],
  port: [
    'HTTP port',
    'port HTTP',
    'web port',
    'port',
    'port number',
    'port no',
    'TCP port',
    'port TCP',
  ],
  route: ['route'],
  login: ['login', 'login name', 'user name', 'user', 'user ID'],
  password: ['password', 'passwd', 'pwd', 'pw'],
};

/** Ignores case, punctuation and the spelling of "IP", so that "IPv4-Address " equals "ip". */
export function getKeyword(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/ip(v4)?(address|addr)?/, 'ip');
}

const KNOWN_COLUMNS = IMPORT_FIELDS.flatMap((field) =>
  COLUMN_NAMES[field].map((name) => ({ field, name, keyword: getKeyword(name) })),
);

type ColumnMatch = {
  columnIndexes: ColumnIndexes;
  /** A name that several columns share, so that its field could be read from either. */
  ambiguousName: string | null;
};

export function matchColumns(headerCells: string[]): ColumnMatch {
  let unusedColumns = headerCells.map((cell, index) => ({
    index,
    keyword: getKeyword(cell),
    baseKeyword: getKeyword(cell.replace(/\([^()]*\)/g, '')),
  }));
  const columnIndexes: ColumnIndexes = {};
  let ambiguousName: string | null = null;

  for (const { field, name, keyword } of KNOWN_COLUMNS) {
    if (columnIndexes[field] !== undefined) continue;
    // An optional field needs an exact name: "Port (Modbus)" belongs to another service.
    const isRequired = field === 'host' || field === 'label';
    const [match, secondMatch] = unusedColumns.filter(
      (column) => column.keyword === keyword || (isRequired && column.baseKeyword === keyword),
    );
    if (!match) continue;
    if (secondMatch) ambiguousName = name;
    columnIndexes[field] = match.index;
    unusedColumns = unusedColumns.filter((column) => column !== match);
  }
  return { columnIndexes, ambiguousName };
}
