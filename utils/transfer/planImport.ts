import { appendSuffix, createUniqueName, getNameKey } from '@/utils/profiles/names';
import { MAX_TARGET_COUNT, type NewProfile, type NewTarget } from '@/utils/profiles/profile';
import type { ImportDefaults } from '@/utils/transfer/importDefaults';
import type { ParsedImport, RowIssue } from '@/utils/transfer/parseTable';
import type { TargetRow } from '@/utils/transfer/parseTargetRow';

/** `requestedName` differs from `name` if another profile already has it. */
export type PlannedProfile = NewProfile & { requestedName: string };

export type ImportPlan = {
  profiles: PlannedProfile[];
  targetCount: number;
  hasSplitProfile: boolean;
  invalidRows: RowIssue[];
  warnings: RowIssue[];
};

type RowGroup = { name: string; rows: TargetRow[] };

type GroupTargets = { targets: NewTarget[]; invalidRows: RowIssue[]; warnings: RowIssue[] };

function groupRows(rows: TargetRow[], defaultName: string): RowGroup[] {
  const groupsByKey = new Map<string, RowGroup>();
  for (const row of rows) {
    const name = row.profileName ?? defaultName;
    const key = getNameKey(name);
    const group = groupsByKey.get(key) ?? { name, rows: [] };
    group.rows.push(row);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

function createTargets(rows: TargetRow[], defaults: ImportDefaults): GroupTargets {
  const result: GroupTargets = { targets: [], invalidRows: [], warnings: [] };
  const rowsByLabelKey = new Map<string, TargetRow>();
  const rowsByParkAddress = new Map<string, TargetRow>();

  for (const row of rows) {
    const { lineNumber, label, host, port } = row;
    const labelKey = getNameKey(label);
    const sameLabelRow = rowsByLabelKey.get(labelKey);
    if (sameLabelRow) {
      const message = `Line ${sameLabelRow.lineNumber} has the same label. Each target needs its own.`;
      result.invalidRows.push({ lineNumber, label, message });
      continue;
    }
    rowsByLabelKey.set(labelKey, row);

    const route = row.route ?? defaults.route;
    // Direct targets may share an address: each turbine has a service network of its own.
    if (route === 'park') {
      const sameAddressRow = rowsByParkAddress.get(`${host}:${port}`);
      if (sameAddressRow) {
        const message = `${sameAddressRow.label} on line ${sameAddressRow.lineNumber} has the same address, so both connect to the same controller.`;
        result.warnings.push({ lineNumber, label, message });
      }
      rowsByParkAddress.set(`${host}:${port}`, row);
    }

    const login = row.login ?? defaults.login;
    const password = row.password ?? defaults.password;
    result.targets.push({ label, host, port, route, login, password });
  }
  return result;
}

function splitProfile({ name, targets }: NewProfile): NewProfile[] {
  const profileCount = Math.ceil(targets.length / MAX_TARGET_COUNT);
  if (profileCount === 1) return [{ name, targets }];
  return Array.from({ length: profileCount }, (_, index) => ({
    name: appendSuffix(name, ` ${index + 1}`),
    targets: targets.slice(index * MAX_TARGET_COUNT, (index + 1) * MAX_TARGET_COUNT),
  }));
}

function assignUniqueNames(profiles: NewProfile[], existingNames: string[]): PlannedProfile[] {
  const usedKeys = new Set(existingNames.map(getNameKey));
  return profiles.map(({ name: requestedName, targets }) => {
    // Passing every used name to createUniqueName would take quadratic time for 2,000 profiles.
    const conflictingNames: string[] = [];
    let name = requestedName;
    while (usedKeys.has(getNameKey(name))) {
      conflictingNames.push(name);
      name = createUniqueName(requestedName, conflictingNames);
    }
    usedKeys.add(getNameKey(name));
    return { name, requestedName, targets };
  });
}

function sortIssues(issueLists: RowIssue[][]): RowIssue[] {
  return issueLists.flat().sort((first, second) => first.lineNumber - second.lineNumber);
}

/** Derives the profiles that an import adds. The preview shows the same plan that is saved. */
export function planImport(
  parsedImport: ParsedImport,
  defaults: ImportDefaults,
  existingNames: string[],
): ImportPlan {
  const groups = groupRows(parsedImport.rows, defaults.profileName).map(({ name, rows }) => ({
    name,
    ...createTargets(rows, defaults),
  }));
  return {
    profiles: assignUniqueNames(groups.flatMap(splitProfile), existingNames),
    targetCount: groups.reduce((count, { targets }) => count + targets.length, 0),
    hasSplitProfile: groups.some(({ targets }) => targets.length > MAX_TARGET_COUNT),
    invalidRows: sortIssues([parsedImport, ...groups].map(({ invalidRows }) => invalidRows)),
    warnings: sortIssues([parsedImport, ...groups].map(({ warnings }) => warnings)),
  };
}
