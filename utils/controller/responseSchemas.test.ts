import {
  alarmsResponseSchema,
  loginResponseSchema,
  menuResponseSchema,
  variablesResponseSchema,
} from '@/utils/controller/responseSchemas';

const SAMPLE = { id: 'a', value: 1.5, timestamp: '2027-01-07T14:32:08Z', quality: 'good' };
const NODE = { id: 'n1', parentId: null, kind: 'app', name: 'Pitch', variableId: null };
const DEFINITION = { id: 'a', name: 'Limit', type: 'int', writable: true };
const ALARM = {
  code: '6052',
  message: 'Yaw motor',
  severity: 'stop',
  activatedAt: '2027-01-07T15:02:00+01:00',
};

describe('loginResponseSchema', () => {
  test.each([
    ['readwrite', 'readwrite'],
    ['read', 'read'],
    ['admin', 'read'],
    ['READWRITE', 'read'],
    [undefined, 'read'],
  ])('reads accessLevel %j as %s', (accessLevel, expected) => {
    expect(loginResponseSchema.parse({ token: 't', accessLevel }).accessLevel).toBe(expected);
  });

  test('accepts a response without serialNumber', () => {
    expect(loginResponseSchema.parse({ token: 't' }).serialNumber).toBeNull();
  });

  test.each([undefined, '', 7])('rejects the token %j', (token) => {
    expect(loginResponseSchema.safeParse({ token, accessLevel: 'read' }).success).toBe(false);
  });
});

describe('variablesResponseSchema', () => {
  test('applies the offset of a timestamp', () => {
    const variables = [{ ...SAMPLE, timestamp: '2027-01-07T15:32:08.250+01:00' }];

    const { samples } = variablesResponseSchema.parse({ variables });

    expect(samples[0].timestampMs).toBe(Date.UTC(2027, 0, 7, 14, 32, 8, 250));
  });

  test.each([undefined, null, 'noon'])('treats serverTime %j as absent', (serverTime) => {
    expect(variablesResponseSchema.parse({ serverTime, variables: [] }).serverTimeMs).toBeNull();
  });

  test.each([null, 42])('discards the value %j of a sample with bad quality', (value) => {
    const { samples } = variablesResponseSchema.parse({
      variables: [{ ...SAMPLE, value, quality: 'bad' }],
    });

    expect(samples).toMatchObject([{ value: null, quality: 'bad' }]);
  });

  test.each([
    { value: '1.5' },
    { value: null },
    { value: Infinity },
    { quality: 'uncertain' },
    { timestamp: '2027-01-07T14:32:08' },
    { timestamp: 1_799_332_328 },
  ])('drops only the sample with %o', (invalidFields) => {
    const variables = [
      { ...SAMPLE, ...invalidFields },
      { ...SAMPLE, id: 'b' },
    ];

    expect(variablesResponseSchema.parse({ variables }).samples).toMatchObject([{ id: 'b' }]);
  });
});

describe('menuResponseSchema', () => {
  test('ignores unknown fields', () => {
    const menu = menuResponseSchema.parse({
      nodes: [{ ...NODE, icon: 3 }],
      variables: [],
      revision: 9,
    });

    expect(menu).toEqual({ nodes: [NODE], definitions: [] });
  });

  test('fills in the absent fields of a definition', () => {
    const { definitions } = menuResponseSchema.parse({ nodes: [], variables: [DEFINITION] });

    expect(definitions).toEqual([
      {
        id: 'a',
        name: 'Limit',
        unit: '',
        type: 'int',
        isWritable: true,
        min: null,
        max: null,
        step: null,
        options: null,
      },
    ]);
  });

  test('keeps a limit of 0 but reads a step of 0 as no step', () => {
    const variables = [{ ...DEFINITION, min: 0, max: 0, step: 0 }];

    expect(menuResponseSchema.parse({ nodes: [], variables }).definitions).toMatchObject([
      { min: 0, max: 0, step: null },
    ]);
  });

  test.each([
    { type: 'string' },
    { max: '100' },
    { writable: 'false' },
    { step: -1 },
    { options: [{ value: 'on', label: 'On' }] },
  ])('drops only the definition with %j', (invalidFields) => {
    const variables = [
      { ...DEFINITION, ...invalidFields },
      { ...DEFINITION, id: 'b' },
    ];

    expect(menuResponseSchema.parse({ nodes: [], variables }).definitions).toMatchObject([
      { id: 'b' },
    ]);
  });

  test.each([null, 'n0', { ...NODE, kind: 'link' }])('drops only the node %j', (invalidNode) => {
    expect(menuResponseSchema.parse({ nodes: [invalidNode, NODE], variables: [] }).nodes).toEqual([
      NODE,
    ]);
  });
});

describe('alarmsResponseSchema', () => {
  test("keeps the controller's offset in activatedAt", () => {
    expect(alarmsResponseSchema.parse({ alarms: [ALARM] })).toEqual([ALARM]);
  });

  test('drops only an invalid alarm', () => {
    expect(alarmsResponseSchema.parse({ alarms: [{ code: '1' }, ALARM] })).toHaveLength(1);
  });
});
