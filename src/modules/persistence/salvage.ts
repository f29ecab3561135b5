import type { Storage } from '@app/device/types'
import { mergeData } from '@app/lib/backup/merge'
import { clearMissingSetIds } from '@app/lib/backup/references'
import { EMPTY_APP_DATA, type AppData } from '@app/lib/models'
import { COLLECTION_NAMES, type CollectionName, type Manifest } from './format'
import { assignCollection, loadChunk, loadManifest } from './load'

/** Without a manifest, reads both slots of each chunk until a chunk has no readable slot. */
async function loadReadableChunks(
  storage: Storage,
  collectionName: CollectionName,
  manifest: Manifest | null,
): Promise<unknown[][]> {
  const chunks: unknown[][] = []
  for (let chunkIndex = 0; ; chunkIndex++) {
    const slots = manifest ? manifest.slots[collectionName].charAt(chunkIndex) : '01'
    const results = await Promise.all(
      Array.from(slots, slot =>
        loadChunk(storage, { collectionName, chunkIndex, slot }).catch(() => null),
      ),
    )
    const readableChunks = results.filter(records => records !== null)
    if (manifest ? slots === '' : readableChunks.length === 0) return chunks
    chunks.push(...readableChunks)
  }
}

/** Collects every record that can still be read from a damaged database. Never writes. */
export async function salvageData(storage: Storage): Promise<AppData> {
  const manifest = await loadManifest(storage).catch(() => null)
  let data = EMPTY_APP_DATA
  for (const collectionName of COLLECTION_NAMES) {
    for (const records of await loadReadableChunks(storage, collectionName, manifest)) {
      data =
        collectionName === 'preferences'
          ? assignCollection(data, collectionName, records)
          : mergeData(data, assignCollection(EMPTY_APP_DATA, collectionName, records))
    }
  }
  return clearMissingSetIds(data)
}
