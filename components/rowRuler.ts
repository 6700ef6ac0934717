/** Assumed of a row until it has been drawn. */
const USUAL_HEIGHT = 100;

/**
 * Tells FlatList where its rows are, from their measured heights. Left to
 * itself it can lose track of rows that move, and mounts the whole list when
 * the end of its window falls in the gap. Sums of heights leave no gap.
 */
export function createRowRuler() {
  const heights: number[] = [];
  const offsets = [0];
  const heightOf = (row: number) => heights[row] ?? USUAL_HEIGHT;

  return {
    measure(row: number, height: number): void {
      // A row on a hidden screen measures nothing.
      if (height > 0) {
        heights[row] = height;
        offsets.length = Math.min(offsets.length, row + 1);
      }
    },
    placeOf(index: number) {
      for (let row = offsets.length; row <= index; row++) {
        offsets.push(offsets[row - 1] + heightOf(row - 1));
      }
      return {index, offset: offsets[index], length: heightOf(index)};
    },
  };
}
