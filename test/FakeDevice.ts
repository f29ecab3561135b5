import type { Device, PickedFile, SharedFile } from '@app/device/types'
import uniqueId from 'lodash/uniqueId'
import { CURRENT_TIME } from './builders'
import { FakeStorage } from './FakeStorage'

export class FakeDevice implements Device {
  appVersion = '1.2.3'
  currentTime = CURRENT_TIME
  firstWeekday = 1
  clipboardText: string | null = null
  /** What the document picker returns next. Null is a cancel. */
  nextPickedFile: PickedFile | null = null
  sharedFiles: SharedFile[] = []
  cachedFileNames: string[] = []
  playHaptic = jest.fn()
  hideSplashScreen = jest.fn()

  files = {
    pickFile: async () => {
      if (this.nextPickedFile) this.cachedFileNames.push(this.nextPickedFile.name)
      return this.nextPickedFile
    },
    shareFile: async (file: SharedFile) => {
      this.cachedFileNames.push(file.name)
      this.sharedFiles.push(file)
    },
    clearCache: async () => {
      this.cachedFileNames = []
    },
  }

  constructor(public storage = new FakeStorage()) {}

  offerFile(content: string | Buffer, name = 'file.json') {
    const bytes = Buffer.from(content)
    this.nextPickedFile = { name, byteCount: bytes.length, readBytes: async () => bytes }
  }

  async writeClipboard(text: string) {
    this.clipboardText = text
  }

  getFirstWeekday() {
    return this.firstWeekday
  }

  uses24HourClock() {
    return true
  }

  getCurrentTime() {
    return this.currentTime
  }

  createId() {
    return uniqueId('id-')
  }
}
