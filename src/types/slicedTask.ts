/** A computation that yields between bounded slices of work, so that rendering can interleave. */
export type SlicedTask<Result> = Generator<void, Result, void>;
