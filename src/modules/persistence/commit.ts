import type { Storage } from '@app/device/types'
import type { AppData } from '@app/lib/models'
import isEqual from 'lodash/isEqual'
import {
  CHUNK_SIZES,
  EMPTY_SNAPSHOT,
  getPartKey,
  MANIFEST_KEY,
  serializeChunk,
  type ChunkAddress,
  type Manifest,
  type Snapshot,
} from './format'

export function saveManifest(storage: Storage, manifest: Manifest): Promise<void> {
  return storage.save(MANIFEST_KEY, JSON.stringify(manifest))
}

/** Writes `records` to the inactive slot of the chunk, and returns that slot. */
async function saveChunk(
  storage: Storage,
  { manifest }: Snapshot,
  { collectionName, chunkIndex }: Omit<ChunkAddress, 'slot'>,
  records: readonly unknown[],
): Promise<string> {
  const slot = manifest.slots[collectionName][chunkIndex] === '0' ? '1' : '0'
  for (const [partIndex, json] of serializeChunk(records).entries()) {
    await storage.save(getPartKey({ collectionName, chunkIndex, slot }, partIndex), json)
  }
  return slot
}

async function saveRecords(
  storage: Storage,
  committed: Snapshot,
  collectionName: 'sets' | 'posts' | 'plan',
  records: readonly unknown[],
): Promise<string> {
  const committedRecords = committed.data[collectionName]
  const committedSlots = committed.manifest.slots[collectionName]
  if (records === committedRecords) return committedSlots

  const chunkSize = CHUNK_SIZES[collectionName]
  let slots = ''
  for (let chunkIndex = 0; chunkIndex * chunkSize < records.length; chunkIndex++) {
    const range = [chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize] as const
    const chunk = records.slice(...range)
    const committedChunk = committedRecords.slice(...range)
    const isDirty =
      chunk.length !== committedChunk.length ||
      chunk.some((record, index) => record !== committedChunk[index])
    slots += isDirty
      ? await saveChunk(storage, committed, { collectionName, chunkIndex }, chunk)
      : committedSlots[chunkIndex]
  }
  return slots
}

async function savePreferences(
  storage: Storage,
  committed: Snapshot,
  data: AppData,
): Promise<string> {
  const [preferences, committedPreferences] = [data, committed.data].map(
    ({ settings, alwaysKeepTags, pendingCopy }) => ({ settings, alwaysKeepTags, pendingCopy }),
  )
  if (isEqual(preferences, committedPreferences)) return committed.manifest.slots.preferences
  return saveChunk(storage, committed, { collectionName: 'preferences', chunkIndex: 0 }, [
    preferences,
  ])
}

/**
 * Writes each chunk of `data` that differs from `committed` to its inactive slot. Returns the
 * manifest that activates them; until that is saved, a load still finds `committed`.
 */
export async function saveDirtyChunks(
  storage: Storage,
  committed: Snapshot,
  data: AppData,
): Promise<Manifest> {
  const slots = {
    sets: await saveRecords(storage, committed, 'sets', data.sets),
    posts: await saveRecords(storage, committed, 'posts', data.posts),
    plan: await saveRecords(storage, committed, 'plan', data.plan),
    preferences: await savePreferences(storage, committed, data),
  }
  return { version: committed.manifest.version, slots }
}

/** Commits an empty manifest before clearing, so that an interrupted erase is still complete. */
export async function eraseStorage(storage: Storage): Promise<void> {
  await saveManifest(storage, { ...EMPTY_SNAPSHOT.manifest, isClearPending: true })
  await storage.clear()
}
