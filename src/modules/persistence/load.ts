import type { Storage } from '@app/device/types'
import { EMPTY_APP_DATA, type AppData } from '@app/lib/models'
import {
  COLLECTION_NAMES,
  EMPTY_SNAPSHOT,
  getPartKey,
  MANIFEST_KEY,
  STORAGE_FORMAT_VERSION,
  type ChunkAddress,
  type CollectionName,
  type Manifest,
  type Part,
  type Preferences,
  type Snapshot,
} from './format'

/** The stored data was written by a later release. */
export class NewerFormatError extends Error {}

type UncheckedRecord = Record<string, unknown>

// The app wrote these records itself, so only the fields that identify them are checked.
const RECORD_CHECKS: Record<CollectionName, (record: UncheckedRecord) => boolean> = {
  sets: ({ id, name, tags }) =>
    typeof id === 'string' && typeof name === 'string' && Array.isArray(tags),
  posts: ({ id, postedAt, tags }) =>
    typeof id === 'string' && typeof postedAt === 'string' && Array.isArray(tags),
  plan: ({ date, setIds }) => typeof date === 'string' && Array.isArray(setIds),
  preferences: ({ settings, alwaysKeepTags }) => Boolean(settings) && Array.isArray(alwaysKeepTags),
}

/** Resolves to null if nothing was ever committed. */
export async function loadManifest(storage: Storage): Promise<Manifest | null> {
  const json = await storage.load(MANIFEST_KEY)
  if (json === null) return null
  const manifest = JSON.parse(json) as Manifest
  if (manifest.version > STORAGE_FORMAT_VERSION) {
    throw new NewerFormatError(
      `manifest.version ${manifest.version} exceeds ${STORAGE_FORMAT_VERSION}`,
    )
  }
  const hasValidSlots = COLLECTION_NAMES.every(name => /^[01]*$/.test(manifest.slots[name]))
  if (manifest.version !== STORAGE_FORMAT_VERSION || !hasValidSlots) {
    throw new Error(`${MANIFEST_KEY} has an invalid version or invalid slots`)
  }
  return manifest
}

async function loadPart(storage: Storage, address: ChunkAddress, partIndex: number): Promise<Part> {
  const key = getPartKey(address, partIndex)
  const json = await storage.load(key)
  if (json === null) throw new Error(`${key} has no value`)
  const part = JSON.parse(json) as Part
  const isValidRecord = RECORD_CHECKS[address.collectionName]
  if (!(part.partCount >= 1) || !(part.records as UncheckedRecord[]).every(isValidRecord)) {
    throw new Error(`${key} has an invalid partCount or an invalid record`)
  }
  // Immer does not descend into a frozen record, so the first edit has nothing left to freeze.
  part.records.forEach(Object.freeze)
  return part
}

export async function loadChunk(storage: Storage, address: ChunkAddress): Promise<unknown[]> {
  const firstPart = await loadPart(storage, address, 0)
  let { records } = firstPart
  for (let partIndex = 1; partIndex < firstPart.partCount; partIndex++) {
    records = records.concat((await loadPart(storage, address, partIndex)).records)
  }
  return records
}

/** Returns `data` with `records` as its collection `collectionName`. */
export function assignCollection(
  data: AppData,
  collectionName: CollectionName,
  records: unknown[],
): AppData {
  if (collectionName === 'preferences')
    return { ...data, ...(records[0] as Preferences | undefined) }
  return { ...data, [collectionName]: Object.freeze(records) }
}

/** Reads the last commit. Rejects if any part of it is unreadable. Never writes. */
export async function loadSnapshot(storage: Storage): Promise<Snapshot> {
  const manifest = await loadManifest(storage)
  if (!manifest) return EMPTY_SNAPSHOT

  let data = EMPTY_APP_DATA
  for (const collectionName of COLLECTION_NAMES) {
    const chunks = await Promise.all(
      Array.from(manifest.slots[collectionName], (slot, chunkIndex) =>
        loadChunk(storage, { collectionName, chunkIndex, slot }),
      ),
    )
    data = assignCollection(data, collectionName, ([] as unknown[]).concat(...chunks))
  }
  return { manifest, data }
}
