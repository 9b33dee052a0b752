import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  enterText,
  pressButton,
  pressElement,
  renderConnectedApp,
} from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/testServices';

export async function setWindowDimensions(overrides = {}) {
  const window = { width: 390, height: 844, scale: 2, fontScale: 1, ...overrides };
  await act(async () => Dimensions.set({ window }));
}

export async function layOutChart() {
  const layout = { x: 0, y: 0, width: 358, height: 480 };
  await act(async () =>
    fireEvent(screen.getByTestId('trend-viewport'), 'layout', { nativeEvent: { layout } }),
  );
}

/** Checks or unchecks a variable in the open chooser. */
export async function toggleVariable(name) {
  await enterText('Search panel and menu', name);
  await pressElement(screen.getAllByLabelText(new RegExp(`^${name},`)).at(-1));
}

/** Connects, opens the Trends tab and picks `variableNames` in the chooser. */
export async function renderTrends(variableNames, faults = {}) {
  const context = await createTestServices();
  context.simulator.setFaults(faults);
  await renderConnectedApp(context);
  await pressButton('Trends');
  if (variableNames.length === 0) return context;

  await pressButton('Choose variables');
  for (const name of variableNames) await toggleVariable(name);
  await pressButton('Done');
  await layOutChart();
  return context;
}

export function getSkiaNodes(type) {
  return screen.UNSAFE_queryAllByType(type);
}

/** The Skia path of each line, in the order of the series. */
export function getLinePaths() {
  return getSkiaNodes('skPath')
    .filter(({ props }) => props.style === 'stroke')
    .map(({ props }) => props.path);
}

/** The vertices of each contour of the first line, in canvas coordinates. */
export function getDrawnSegments() {
  const segments = [];
  for (const [verb, x, y] of getLinePaths()[0].toCmds()) {
    const isMove = verb === 0;
    if (isMove) segments.push([]);
    segments.at(-1).push({ x, y });
  }
  return segments;
}

export async function dragCursor(x) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('trend-cursor-pan'), [
      { state: State.BEGAN, x },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
}
