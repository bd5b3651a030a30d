/** Returns the index that the row at `fromIndex` takes when it is dropped `offsetY` lower. */
export function findDropIndex(heights: number[], fromIndex: number, offsetY: number): number {
  'worklet';
  const direction = Math.sign(offsetY);
  let distance = Math.abs(offsetY);
  let index = fromIndex;
  while (direction !== 0) {
    const nextHeight = heights[index + direction];
    if (nextHeight === undefined || distance < nextHeight / 2) break;
    distance -= nextHeight;
    index += direction;
  }
  return index;
}

/** Returns -1 or 1 if the row at `index` moves up or down to make room for the drop, else 0. */
export function getShiftDirection(index: number, fromIndex: number, toIndex: number): number {
  'worklet';
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
}
