type NumberArray = Uint8Array | Uint32Array | Float64Array;

/** Returns `array` if it has `minLength` elements, else a copy of at least twice its length. */
export function ensureCapacity<Values extends NumberArray>(
  array: Values,
  minLength: number,
  ArrayType: new (length: number) => Values,
): Values {
  if (minLength <= array.length) return array;
  const resizedArray = new ArrayType(Math.max(minLength, 2 * array.length));
  resizedArray.set(array);
  return resizedArray;
}
