import fc from 'fast-check';

import { formatSlotBitmap, parseSlotBitmap } from '@/utils/profiles/passwordSlots';

test('a bitmap parses to the slots that it was formatted from', () => {
  const property = fc.property(fc.array(fc.nat(500)), (slotList) => {
    const slots = new Set(slotList);
    expect(parseSlotBitmap(formatSlotBitmap(slots))).toEqual(slots);
  });
  fc.assert(property, { seed: 1 });
});

test('the bitmap of 200 profiles of 16 targets has 800 characters', () => {
  const slots = new Set(Array(200 * 16).keys());

  expect(formatSlotBitmap(slots)).toHaveLength(800);
});
