import { MAX_PLAN_ENTRY_COUNT, MAX_POST_COUNT, MAX_SET_COUNT } from '@app/constants/limits'
import { parseExportFile } from '@app/lib/exportFile'
import { EMPTY_APP_DATA, pickAppData } from '@app/lib/models'
import { exportBackup } from '@app/modules/fileTransfer'
import { salvageData } from '@app/modules/persistence/salvage'
import { toggleSetFlag } from '@app/modules/setsSlice'
import { eraseAllData, importBackup } from '@app/modules/storageThunks'
import { createAppStore } from '@app/store'
import isEqual from 'lodash/isEqual'
import range from 'lodash/range'
import { readFileSync } from 'node:fs'
import {
  buildAppData,
  buildPlanEntry,
  buildPost,
  buildSet,
  buildTags,
  getTimestamp,
} from './builders'
import { FakeDevice } from './FakeDevice'
import { FakeStorage } from './FakeStorage'
import database from './fixtures/database-v1.json'
import expectedData from './fixtures/expected-data-v1.json'
import { createSeededDevice, createTestStore, loadStoredData, waitForCommits } from './storeHelpers'

describe('format version 1', () => {
  test('a stored database opens whole', async () => {
    const store = await createAppStore(
      new FakeDevice(new FakeStorage(new Map(Object.entries(database)))),
    )
    expect(pickAppData(store.getState())).toEqual(expectedData)
  })

  test('a backup file opens whole', () => {
    const result = parseExportFile(readFileSync('test/fixtures/backup-v1.json', 'utf8'))
    expect(pickAppData(result.data)).toEqual(expectedData)
  })
})

describe('commits', () => {
  test('a start writes nothing', async () => {
    const { storage } = await createTestStore({ sets: [buildSet()] })
    await new Promise(resolve => setTimeout(resolve, 50))
    expect(storage.getWrites()).toEqual([])
  })

  test('an edit is written without any timer, to one chunk and the manifest', async () => {
    const sets = range(100).map(() => buildSet())
    const { store, storage } = await createTestStore({ sets })
    jest.useFakeTimers({ doNotFake: ['setImmediate'] })
    store.dispatch(toggleSetFlag({ setId: sets[0].id, flag: 'pinned' }))
    await waitForCommits()
    jest.useRealTimers()
    expect(storage.getWrites().map(({ key }) => key)).toEqual([
      'sharpset/sets/0/1/0',
      'sharpset/manifest',
    ])
  })

  test('no value exceeds 1 MB with the largest records', async () => {
    const tags = buildTags(200, '𐐨'.repeat(97))
    const fields = {
      tags,
      spellings: Object.fromEntries(tags.map(tag => [tag, tag.toUpperCase()])),
    }
    const data = buildAppData({
      sets: range(25).map(() => buildSet(fields)),
      posts: range(25).map(() => buildPost(fields)),
    })
    const { storage } = await createSeededDevice(data)
    expect(
      Math.max(...Array.from(storage.values.values(), value => Buffer.byteLength(value))),
    ).toBeLessThan(1e6)
    expect(isEqual(await loadStoredData(storage), data)).toBe(true)
  })

  test('the manifest stays within 1,024 characters at every limit', async () => {
    const { storage } = await createSeededDevice({
      sets: Array(MAX_SET_COUNT).fill(buildSet()),
      posts: Array(MAX_POST_COUNT).fill(buildPost()),
      plan: Array(MAX_PLAN_ENTRY_COUNT).fill(buildPlanEntry()),
    })
    expect(storage.values.get('sharpset/manifest').length).toBeLessThanOrEqual(1_024)
  })
})

describe('1,000 sets of 200 tags with 10,000 posts in a three-byte script', () => {
  const vocabulary = buildTags(5_000, '旅行写真')
  const data = buildAppData({
    sets: range(1_000).map(index =>
      buildSet({
        id: `s${index}`,
        name: `旅${index}`,
        tags: vocabulary.slice(index * 4, index * 4 + 200),
      }),
    ),
    posts: range(10_000).map(index =>
      buildPost({
        setId: `s${index % 1_000}`,
        note: '東京',
        tags: vocabulary.slice(index % 4_000, (index % 4_000) + 30),
      }),
    ),
    settings: { lastExportedAt: getTimestamp() },
  })

  // isEqual keeps a failure from printing megabytes.
  test('are saved and reloaded unchanged', async () => {
    const { store, storage } = await createTestStore()
    await store.dispatch(importBackup(data, 'replace'))
    expect(isEqual(await loadStoredData(storage), data)).toBe(true)
  })

  test('are exported and imported unchanged', async () => {
    const { store, device } = await createTestStore(data)
    await store.dispatch(exportBackup())
    expect(isEqual(pickAppData(parseExportFile(device.sharedFiles[0].content).data), data)).toBe(
      true,
    )
  })

  test('leave no stored value or cached file after Erase', async () => {
    const { store, device } = await createTestStore(data)
    await store.dispatch(exportBackup())
    store.dispatch(toggleSetFlag({ setId: 's0', flag: 'pinned' }))
    await store.dispatch(eraseAllData())
    expect([...device.storage.values.keys(), ...device.cachedFileNames]).toEqual([])
    expect(pickAppData(store.getState())).toEqual(EMPTY_APP_DATA)
  })
})

describe('salvage', () => {
  const sets = range(45).map(() => buildSet())
  const posts = [buildPost({ setId: sets[0].id })]

  test('skips an unreadable chunk and clears the references to it', async () => {
    const { storage } = await createSeededDevice({ sets, posts })
    storage.values.set('sharpset/sets/0/0/0', '{')
    expect(await salvageData(storage)).toMatchObject({
      sets: sets.slice(20),
      posts: [{ setId: null }],
    })
  })

  test('finds each record once without a readable manifest', async () => {
    const { store, storage } = await createTestStore({ sets, posts })
    store.dispatch(toggleSetFlag({ setId: sets[0].id, flag: 'pinned' }))
    await waitForCommits()
    storage.values.set('sharpset/manifest', '{')
    expect((await salvageData(storage)).sets.map(set => set.id)).toEqual(sets.map(set => set.id))
  })
})
