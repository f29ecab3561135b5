// Text lengths are in Unicode code points.
export const MAX_TAG_LENGTH = 100
export const MAX_SET_NAME_LENGTH = 60
export const MAX_PLATFORM_LENGTH = 60
export const MAX_NOTE_LENGTH = 2_000
export const MAX_PLAN_NOTE_LENGTH = 280
export const MAX_PASTE_LENGTH = 100_000

/** Also applies to a post, a blend and a Quick Pick. */
export const MAX_TAGS_PER_SET = 200
export const MAX_SET_COUNT = 1_000
export const MAX_POST_COUNT = 50_000
export const MAX_ALWAYS_KEEP_TAG_COUNT = 200

export const MIN_ECHO_WINDOW = 1
export const MAX_ECHO_WINDOW = 50
export const MIN_BLEND_SET_COUNT = 2
export const MAX_BLEND_SET_COUNT = 5

/** Upper bound of a caption length and of each outcome. */
export const MAX_POST_NUMBER = Number.MAX_SAFE_INTEGER

export const BYTES_PER_MEGABYTE = 1_000_000
export const MAX_SET_DOCUMENT_BYTES = 5 * BYTES_PER_MEGABYTE
export const MAX_BACKUP_BYTES = 100 * BYTES_PER_MEGABYTE

// These two bound imported files, so that a stored value and the manifest stay within their sizes.
export const MAX_ID_LENGTH = 100
export const MAX_PLAN_ENTRY_COUNT = 100_000
