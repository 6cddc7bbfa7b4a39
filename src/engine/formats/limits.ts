// docs/import.md states these.
export const MAX_FILE_GB = 4
export const MAX_FEATURES = 10_000_000
/** SQLite allows 2,000 columns, and a layer needs a few of its own. */
export const MAX_FIELDS = 1_900
export const MAX_FEATURE_MB = 128
/** Of arrays and objects inside one value or geometry. */
export const MAX_NESTING = 64
/** Of a layer in memory while it is imported. */
export const MAX_HELD_MB = 64
