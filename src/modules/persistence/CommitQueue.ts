import type { Storage } from '@app/device/types'
import type { AppData } from '@app/lib/models'
import isEqual from 'lodash/isEqual'
import { eraseStorage, saveDirtyChunks, saveManifest } from './commit'
import { EMPTY_SNAPSHOT, type Snapshot } from './format'

/** Commits data to storage one commit at a time. Each commit writes the latest data. */
export class CommitQueue {
  private readonly storage: Storage
  private committed: Snapshot
  private latestData: AppData
  private lastCommit: Promise<unknown> = Promise.resolve()
  /** True after a rejected manifest write, which may have taken effect all the same. */
  private isManifestUncertain = false
  private isErasePending: boolean

  constructor(storage: Storage, loaded: Snapshot) {
    this.storage = storage
    this.committed = loaded
    this.latestData = loaded.data
    this.isErasePending = loaded.manifest.isClearPending ?? false
  }

  /** Resolves to whether `data`, or data passed after it, reached storage. Never rejects. */
  commit(data: AppData = this.latestData): Promise<boolean> {
    this.latestData = data
    const result = this.lastCommit
      .then(() => this.eraseIfPending())
      .then(() => this.commitLatestData())
      .then(
        () => true,
        () => false,
      )
    this.lastCommit = result
    return result
  }

  /** Makes the next commit start from cleared storage, which leaves no inactive slot behind. */
  scheduleErase(): void {
    this.isErasePending = true
  }

  private async eraseIfPending(): Promise<void> {
    if (!this.isErasePending) return
    await eraseStorage(this.storage)
    this.committed = EMPTY_SNAPSHOT
    this.isErasePending = false
    this.isManifestUncertain = false
  }

  private async commitLatestData(): Promise<void> {
    const data = this.latestData
    // If the uncertain manifest is the stored one, the slots about to be written are active.
    if (this.isManifestUncertain) await saveManifest(this.storage, this.committed.manifest)
    this.isManifestUncertain = false

    const manifest = await saveDirtyChunks(this.storage, this.committed, data)
    if (!isEqual(manifest, this.committed.manifest)) {
      this.isManifestUncertain = true
      await saveManifest(this.storage, manifest)
      this.isManifestUncertain = false
    }
    this.committed = { manifest, data }
  }
}
