import { loadSnapshot } from '@app/modules/persistence/load'
import { createAppStore } from '@app/store'
import { seedStorage } from '../dev/memoryStorage'
import { buildAppData } from './builders'
import { FakeDevice } from './FakeDevice'
import { FakeStorage } from './FakeStorage'

/** The fake storage settles in microtasks, so every commit that can finish does so before this. */
export function waitForCommits() {
  return new Promise(resolve => setImmediate(resolve))
}

/** `data` is a partial AppData, already in storage when the app starts. */
export async function createSeededDevice(data = {}) {
  const storage = new FakeStorage()
  await seedStorage(storage, buildAppData(data))
  return new FakeDevice(new FakeStorage(storage.values))
}

export async function createTestStore(data = {}) {
  const device = await createSeededDevice(data)
  return { device, storage: device.storage, store: await createAppStore(device) }
}

/** Returns the data that a restart would find. */
export async function loadStoredData(storage: FakeStorage) {
  await waitForCommits()
  return (await loadSnapshot(new FakeStorage(storage.values))).data
}
