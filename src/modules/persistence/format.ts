import { EMPTY_APP_DATA, type AppData } from '@app/lib/models'

// docs/storage.md describes this format and the platform faults that it guards against.

export const STORAGE_FORMAT_VERSION = 1
export const MANIFEST_KEY = 'sharpset/manifest'

/** Records in a chunk. With the record limits, the manifest stays within 1,024 characters. */
export const CHUNK_SIZES = { sets: 20, posts: 250, plan: 250, preferences: 1 }

/** At 3 bytes of UTF-8 for each UTF-16 unit, a part of this length stays under 1 MB. */
const MAX_PART_LENGTH = 300_000

export type CollectionName = keyof typeof CHUNK_SIZES
export const COLLECTION_NAMES = Object.keys(CHUNK_SIZES) as CollectionName[]

export type Preferences = Pick<AppData, 'settings' | 'alwaysKeepTags' | 'pendingCopy'>

export type Manifest = {
  version: number
  /** For each collection, one character for each chunk: its active slot, "0" or "1". */
  slots: Record<CollectionName, string>
  /** Set by an erase until `Storage.clear` has removed the chunks and this manifest. */
  isClearPending?: boolean
}

/** A chunk is stored as one or more parts. */
export type Part = { partCount: number; records: unknown[] }

/** A manifest and the data that it points to. */
export type Snapshot = { manifest: Manifest; data: AppData }

export const EMPTY_SNAPSHOT: Snapshot = {
  manifest: {
    version: STORAGE_FORMAT_VERSION,
    slots: { sets: '', posts: '', plan: '', preferences: '' },
  },
  data: EMPTY_APP_DATA,
}

export type ChunkAddress = { collectionName: CollectionName; chunkIndex: number; slot: string }

export function getPartKey(
  { collectionName, chunkIndex, slot }: ChunkAddress,
  partIndex: number,
): string {
  return `sharpset/${collectionName}/${chunkIndex}/${slot}/${partIndex}`
}

/** Halves `records` until the JSON of each list is within MAX_PART_LENGTH. */
function splitRecordsJson(records: readonly unknown[]): string[] {
  const json = JSON.stringify(records)
  if (json.length <= MAX_PART_LENGTH || records.length === 1) return [json]
  const middleIndex = Math.ceil(records.length / 2)
  return [
    ...splitRecordsJson(records.slice(0, middleIndex)),
    ...splitRecordsJson(records.slice(middleIndex)),
  ]
}

/** Returns the JSON of each Part of a chunk. */
export function serializeChunk(records: readonly unknown[]): string[] {
  const lists = splitRecordsJson(records)
  return lists.map(list => `{"partCount":${lists.length},"records":${list}}`)
}
