import type { Storage } from '@app/device/types'
import type { AppData } from '@app/lib/models'
import { saveDirtyChunks, saveManifest } from '@app/modules/persistence/commit'
import { EMPTY_SNAPSHOT } from '@app/modules/persistence/format'

export function createMemoryStorage(values = new Map<string, string>()): Storage {
  return {
    load: async key => values.get(key) ?? null,
    save: async (key, json) => void values.set(key, json),
    clear: async () => values.clear(),
  }
}

/** Commits `data` to empty `storage` in the app's own format. */
export async function seedStorage(storage: Storage, data: AppData): Promise<void> {
  await saveManifest(storage, await saveDirtyChunks(storage, EMPTY_SNAPSHOT, data))
}
