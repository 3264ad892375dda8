/** How many screens of a long list's rows stay mounted: the one in view, and one each way. */
export const MOUNTED_SCREENS = 3;

/** How many rows of these heights reach into this much room. */
export function countInView(heights: readonly number[], room: number): number {
  let top = 0;
  return heights.filter((height) => (top += height) - height < room).length;
}
