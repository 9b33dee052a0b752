import { createTestFrame, createTestSeries } from '@/tests/support/trendFixtures';
import { createChartLayout, getVisibleTicks } from '@/utils/trends/chartLayout';

const PORTRAIT = { width: 334, height: 480, fontScale: 1, hasSideLegend: false };
const LANDSCAPE = { width: 720, height: 230, fontScale: 1, hasSideLegend: true };

function createSubplots(units, values = [1]) {
  const series = [...units].map((unit, index) =>
    createTestSeries(values, { id: `${index}`, unit }),
  );
  return createTestFrame(series).subplots;
}

function getContentHeight(units, viewport) {
  const subplots = createSubplots(units);
  const layout = createChartLayout(subplots, viewport);
  const legendHeight = viewport.hasSideLegend ? 0 : units.length * layout.legendRowHeight;
  return subplots.reduce((sum, subplot) => sum + layout.getPlotHeight(subplot), legendHeight);
}

describe.each([
  ['portrait', PORTRAIT],
  ['landscape', LANDSCAPE],
])('%s', (_orientation, viewport) => {
  test.each(['a', 'abc', 'abcd', 'aaabbbcd'])('fills the viewport with units %s', (units) => {
    const spareHeight = viewport.height - getContentHeight(units, viewport);

    expect(spareHeight).toBeGreaterThanOrEqual(0);
    expect(spareHeight).toBeLessThan(4);
  });

  test('scrolls with five subplots', () => {
    expect(getContentHeight('abcde', viewport)).toBeGreaterThan(viewport.height);
  });
});

test.each([1, 2])('leaves room for a 6-digit axis label at font scale %i', (fontScale) => {
  const layout = createChartLayout(createSubplots('a', [123_456]), { ...PORTRAIT, fontScale });

  expect(layout.plotLeft).toBeGreaterThan(6 * 7.8 * fontScale);
});

test('labels both states of a boolean in a plot of the minimum height', () => {
  const { subplots } = createTestFrame([createTestSeries([true], { type: 'bool' })]);
  const layout = createChartLayout(subplots, { ...PORTRAIT, height: 0 });

  expect(getVisibleTicks(layout, subplots[0]).map(({ label }) => label)).toEqual(['Off', 'On']);
});
