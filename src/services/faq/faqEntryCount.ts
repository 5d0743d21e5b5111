/** The length of `FAQ_ENTRIES`, for screens that must not evaluate the FAQ data. */
export const FAQ_ENTRY_COUNT = 471;
