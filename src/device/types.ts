/** The device database. */
export type Storage = {
  /** Resolves to null if `key` has no value. */
  load(key: string): Promise<string | null>
  save(key: string, json: string): Promise<void>
  clear(): Promise<void>
}

export type PickedFile = {
  name: string
  byteCount: number
  readBytes(): Promise<Uint8Array>
}

export type SharedFile = { name: string; format: 'json' | 'csv'; content: string }

export type Files = {
  /** Opens the document picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>
  /** Opens the share sheet. Resolves in the same way whether the user shares or cancels. */
  shareFile(file: SharedFile): Promise<void>
  /** Deletes the cached copies of exported and picked files. */
  clearCache(): Promise<void>
}

/** Everything that the app needs from the platform. An entry point passes one to `App`. */
export type Device = {
  storage: Storage
  files: Files
  appVersion: string
  /** Rejects if the clipboard was not written. */
  writeClipboard(text: string): Promise<void>
  /** Never throws. */
  playHaptic(kind: 'success' | 'selection'): void
  /** 0 is Sunday and 6 is Saturday. Monday if the device has no preference. */
  getFirstWeekday(): number
  uses24HourClock(): boolean
  getCurrentTime(): Date
  createId(): string
  hideSplashScreen(): void
}
