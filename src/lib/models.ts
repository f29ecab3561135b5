export const SCHEMA_VERSION = 1

/** Maps a normalized tag to the spelling that the user typed, where the two differ. */
export type Spellings = Record<string, string>

/** Normalized, unique tags. `spellings` is absent when no tag was typed with capitals. */
export type SpelledTags = { tags: string[]; spellings?: Spellings }

// Every timestamp is a UTC string as `Date.prototype.toISOString` returns it, so string order is
// chronological order.

export type TagSet = SpelledTags & {
  id: string
  name: string
  notes: string
  pinned: boolean
  favorite: boolean
  createdAt: string
  updatedAt: string
}

export const OUTCOME_FIELDS = ['likes', 'comments', 'saves', 'reach'] as const
export type OutcomeField = (typeof OUTCOME_FIELDS)[number]

export type PostLog = SpelledTags &
  Record<OutcomeField, number | null> & {
    id: string
    postedAt: string
    setId: string | null
    platform: string
    captionLength: number | null
    note: string
    /** Absent in a record imported from a file without it. */
    updatedAt?: string
  }

export type PlanEntry = {
  /** Local calendar date, `YYYY-MM-DD` in ASCII digits. */
  date: string
  setIds: string[]
  note: string
  /** Absent in a record imported from a file without it. */
  updatedAt?: string
}

export type Separator = 'space' | 'newline'

export type Settings = {
  schemaVersion: number
  echoWindow: number
  separator: Separator
  /** Shows and copies the typed spelling of a tag instead of its lowercase form. */
  showCapitals: boolean
  quickPickCount: number
  lastExportedAt: string | null
  exportReminderDismissedAt: string | null
}

/** The most recent copy, until the user logs or dismisses it. */
export type PendingCopy = SpelledTags & { copiedAt: string; setId: string | null }

/** Everything that is stored and exported. Each record array is in insertion order. */
export type AppData = {
  sets: TagSet[]
  posts: PostLog[]
  plan: PlanEntry[]
  settings: Settings
  alwaysKeepTags: string[]
  pendingCopy: PendingCopy | null
}

export type CatalogCategory = { id: string; name: string; tags: string[]; cautionTags: string[] }

export const DEFAULT_SETTINGS: Settings = {
  schemaVersion: SCHEMA_VERSION,
  echoWindow: 10,
  separator: 'space',
  showCapitals: false,
  quickPickCount: 5,
  lastExportedAt: null,
  exportReminderDismissedAt: null,
}

export const EMPTY_APP_DATA: AppData = {
  sets: [],
  posts: [],
  plan: [],
  settings: DEFAULT_SETTINGS,
  alwaysKeepTags: [],
  pendingCopy: null,
}

/** Copies the AppData fields of `source`, which may be the Redux state or a backup file. */
export function pickAppData(source: AppData): AppData {
  const { sets, posts, plan, settings, alwaysKeepTags, pendingCopy } = source
  return { sets, posts, plan, settings, alwaysKeepTags, pendingCopy }
}
