import type { Device, Files, PickedFile, Storage } from '@app/device/types'
import { clear, get, set } from 'idb-keyval'
import noop from 'lodash/noop'
import { v4 as createUuid } from 'uuid'
import appConfig from '../app.json'

export const browserStorage: Storage = {
  load: async key => (await get<string>(key)) ?? null,
  save: set,
  clear,
}

function describeFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  }
}

const browserFiles: Files = {
  pickFile: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' })
      input.onchange = () => resolve(input.files?.[0] ? describeFile(input.files[0]) : null)
      input.oncancel = () => resolve(null)
      input.click()
    }),
  async shareFile({ name, content }) {
    const href = URL.createObjectURL(new Blob([content]))
    Object.assign(document.createElement('a'), { href, download: name }).click()
  },
  // The browser keeps no copies.
  clearCache: async () => undefined,
}

export function createBrowserDevice(storage: Storage): Device {
  return {
    storage,
    files: browserFiles,
    appVersion: appConfig.expo.version,
    writeClipboard: text => navigator.clipboard.writeText(text),
    playHaptic: noop,
    getFirstWeekday: () => 1,
    uses24HourClock: () => true,
    getCurrentTime: () => new Date(),
    createId: () => createUuid(),
    hideSplashScreen: noop,
  }
}
