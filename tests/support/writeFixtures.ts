export function createDefinition(overrides = {}) {
  return {
    id: 'A',
    name: 'Setpoint',
    unit: '',
    type: 'float',
    isWritable: true,
    min: null,
    max: null,
    step: null,
    options: null,
    ...overrides,
  };
}

export function createWriteRequest(overrides = {}) {
  return {
    id: 'write-1',
    targetId: 'target-1',
    profileName: 'Park A',
    targetLabel: 'WTG 01',
    serialNumber: '91204',
    variableId: 'WTUR.DmdWSpt',
    itemName: 'Active power limit',
    unit: 'kW',
    oldValue: '2050',
    rawOldValue: 2050,
    newValue: '1500',
    mismatchedReadBack: null,
    sentAt: '2027-01-07T14:32:08.000Z',
    result: 'ok',
    message: '',
    ...overrides,
  };
}
