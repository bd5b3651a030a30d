import { findDropIndex, getShiftDirection } from './dragTarget';

const HEIGHTS = [44, 44, 100, 44];

test.each([
  [0, 1],
  [49, 1],
  [51, 2],
  [123, 3],
  [900, 3],
  [-23, 0],
  [-900, 0],
])('dragging the second row by %i drops it at index %i', (offsetY, expectedIndex) => {
  expect(findDropIndex(HEIGHTS, 1, offsetY)).toBe(expectedIndex);
});

test('only the rows between the start and the target shift', () => {
  const listShifts = (fromIndex, toIndex) =>
    HEIGHTS.map((_, index) => getShiftDirection(index, fromIndex, toIndex));

  expect(listShifts(0, 2)).toEqual([0, -1, -1, 0]);
  expect(listShifts(3, 1)).toEqual([0, 1, 1, 0]);
});
