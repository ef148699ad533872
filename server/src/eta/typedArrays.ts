/** An indexed read that fails on a corrupt index instead of returning `undefined`. */
export function getValue(array: Int32Array | Float64Array, index: number): number {
  const value = array[index];
  if (value === undefined) {
    throw new RangeError(`index must be below ${array.length}, received ${index}`);
  }
  return value;
}

/** The number of elements of `sortedValues` that are less than or equal to `value`. */
export function countValuesUpTo(sortedValues: Int32Array, value: number): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getValue(sortedValues, middle) <= value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Element `i` is the sum of the counts before `i`; one extra element holds the total. */
export function calculateOffsets(counts: Int32Array): Int32Array {
  const offsets = new Int32Array(counts.length + 1);
  counts.forEach((count, index) => {
    offsets[index + 1] = getValue(offsets, index) + count;
  });
  return offsets;
}
