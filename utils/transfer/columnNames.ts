import { normalizeSearchText } from '@/utils/search/normalizeSearchText';

// host precedes label, so "Hostname" is the label only beside a better column for the host.
const IMPORT_FIELDS = ['host', 'label', 'profile', 'port', 'route', 'login', 'password'] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];

export type ColumnIndexes = Partial<Record<ImportField, number>>;

/** In order of preference: "IP address" wins over "Address", which may be a street address. */
const COLUMN_NAMES: Record<ImportField, string[]> = {
  host: [
    'host',
    'controller IP',
    'controller IP address',
    'IP address',
    'IP',
    'IP addr',
    'IPv4',
    'IPv4 address',
    'host/IP',
    'IP/host',
    'hostname',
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
  port: ['port', 'port number', 'HTTP port', 'TCP port'],
  route: ['route'],
  login: ['login', 'login name', 'user name', 'user', 'user ID'],
  password: ['password', 'passwd', 'pwd'],
};

/** Reduces `text` to its letters and digits, so that "IP-Address " equals "ip address". */
export function getKeyword(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\p{N}]/gu, '');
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
  const keywords = headerCells.map((cell) => getKeyword(cell.replace(/\([^()]*\)/g, '')));
  const columnIndexes: ColumnIndexes = {};
  const unusedKeywords = new Set(keywords);
  let ambiguousName: string | null = null;

  for (const { field, name, keyword } of KNOWN_COLUMNS) {
    if (columnIndexes[field] !== undefined || !unusedKeywords.has(keyword)) continue;
    unusedKeywords.delete(keyword);
    columnIndexes[field] = keywords.indexOf(keyword);
    if (keywords.lastIndexOf(keyword) !== columnIndexes[field]) ambiguousName = name;
  }
  return { columnIndexes, ambiguousName };
}
