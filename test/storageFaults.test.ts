import { mergeData } from '@app/lib/backup/merge'
import { pickAppData } from '@app/lib/models'
import { deletePost, logPost } from '@app/modules/postThunks'
import { toggleSetFlag } from '@app/modules/setsSlice'
import { createSets, editSet } from '@app/modules/setThunks'
import { deleteSet } from '@app/modules/sharedActions'
import { eraseAllData, importBackup, saveData } from '@app/modules/storageThunks'
import { createAppStore } from '@app/store'
import isEqual from 'lodash/isEqual'
import range from 'lodash/range'
import { buildAppData, buildPlanEntry, buildPost, buildPostContent, buildSet } from './builders'
import { FakeDevice } from './FakeDevice'
import { FakeStorage } from './FakeStorage'
import { createSeededDevice, createTestStore, loadStoredData, waitForCommits } from './storeHelpers'

const FAULTS = ['reject', 'applyThenReject', 'kill', 'applyThenKill'] as const

/** Several chunks of sets and posts, with references to the first set in every collection. */
const DATA = buildAppData({
  sets: range(45).map(index => buildSet({ id: `s${index}` })),
  posts: range(300).map(index => buildPost({ id: `p${index}`, setId: `s${index % 45}` })),
  plan: [buildPlanEntry({ setIds: ['s0', 's1'] })],
  pendingCopy: { tags: ['#x'], setId: 's0', copiedAt: '2027-01-13T08:00:00.000Z' },
})
const BACKUP = buildAppData({
  sets: range(30).map(() => buildSet()),
  posts: range(260).map(() => buildPost()),
  plan: [buildPlanEntry({ date: '2027-02-01', note: 'Imported' })],
  alwaysKeepTags: ['#a'],
})

const ACTIONS = {
  'edit a set': () => editSet('s30', { name: 'Edited', notes: '', tags: ['#new'] }),
  'log a post': () => logPost(buildPostContent()),
  'delete a set': () => deleteSet('s0'),
  'delete a post': () => deletePost('p3'),
  'bulk import': () =>
    createSets(range(40).map(index => ({ name: `New ${index}`, notes: '', tags: ['#new'] }))),
  Merge: () => importBackup(mergeData(DATA, BACKUP), 'merge'),
  Replace: () => importBackup(BACKUP, 'replace'),
  Erase: () => eraseAllData(),
}

/** `faults` maps the index of a write, counted from the action's first, to its fault. */
async function runAction(createAction, faults = {}) {
  const { store, storage } = await createTestStore(DATA)
  for (const [index, fault] of Object.entries(faults)) {
    storage.faults.set(storage.operations.length + Number(index), fault)
  }
  store.dispatch(createAction())
  await waitForCommits()
  return { store, storage, writeCount: storage.getWrites().length }
}

/** Returns the index in `allowedStates` of the data that a restart finds, or -1. */
async function findStoredState(storage, allowedStates) {
  const storedData = await loadStoredData(storage)
  return allowedStates.findIndex(state => isEqual(storedData, pickAppData(state)))
}

describe.each(Object.entries(ACTIONS))('%s', (_name, createAction) => {
  test.each(FAULTS)('leaves the state before or after with %s at any write', async fault => {
    const { writeCount } = await runAction(createAction)
    const stateIndexes = []
    for (const index of range(writeCount + 1)) {
      const { store, storage } = await runAction(createAction, { [index]: fault })
      stateIndexes.push(await findStoredState(storage, [DATA, store.getState()]))
    }
    expect(stateIndexes).not.toContain(-1)
    // The last fault lies past the last write.
    expect(stateIndexes.at(-1)).toBe(1)
  })

  test.each(['reject', 'applyThenReject'])(
    'is saved by a retry after %s at any write',
    async fault => {
      const { writeCount } = await runAction(createAction)
      for (const index of range(writeCount)) {
        const { store, storage } = await runAction(createAction, { [index]: fault })
        await store.dispatch(saveData())
        expect(await findStoredState(storage, [store.getState()])).toBe(0)
      }
    },
  )

  test('stays consistent if its last write is uncertain and the next edit is killed', async () => {
    const { writeCount } = await runAction(createAction)
    for (const killIndex of range(writeCount, 2 * writeCount + 3)) {
      const { store, storage } = await runAction(createAction, {
        [writeCount - 1]: 'applyThenReject',
        [killIndex]: 'applyThenKill',
      })
      const stateAfterAction = store.getState()
      store.dispatch(deleteSet('s1'))
      expect(await findStoredState(storage, [DATA, stateAfterAction, store.getState()])).not.toBe(
        -1,
      )
    }
  })

  test('keeps the state before in storage until a slow write finishes', async () => {
    const { store, storage } = await createTestStore(DATA)
    const resume = storage.pause()
    store.dispatch(createAction())
    expect(await findStoredState(storage, [DATA])).toBe(0)
    resume()
    expect(await findStoredState(storage, [store.getState()])).toBe(0)
  })
})

describe('a faulty load', () => {
  const DAMAGES = {
    'a missing value': (values, key) => values.delete(key),
    'truncated JSON': (values, key) => values.set(key, values.get(key).slice(0, -5)),
    'JSON of another shape': (values, key) => values.set(key, '{"records":[1]}'),
    'a value over 2 MB': (values, key) => values.set(key, values.get(key) + ' '.repeat(3e6)),
  }

  async function expectFailureWithoutWrites(storage) {
    await expect(createAppStore(new FakeDevice(storage))).rejects.toThrow()
    await waitForCommits()
    expect(storage.getWrites()).toEqual([])
  }

  test('writes nothing after a rejection of any read', async () => {
    const { values } = (await createSeededDevice(DATA)).storage
    for (const index of range(values.size)) {
      const storage = new FakeStorage(values)
      storage.faults.set(index, 'reject')
      await expectFailureWithoutWrites(storage)
    }
  })

  test.each(Object.entries(DAMAGES))(
    'writes nothing after %s in any chunk',
    async (_name, damageValue) => {
      const { values } = (await createSeededDevice(DATA)).storage
      for (const key of [...values.keys()].filter(key => key !== 'sharpset/manifest')) {
        const storage = new FakeStorage(new Map(values))
        damageValue(storage.values, key)
        await expectFailureWithoutWrites(storage)
      }
    },
  )

  test.each(['', '{', 'null', '{"version":1}', '{"version":2}'])(
    'writes nothing for the manifest %j',
    async json => {
      await expectFailureWithoutWrites(new FakeStorage(new Map([['sharpset/manifest', json]])))
    },
  )

  test("waits for a read that outlasts redux-persist's 5-second timeout", async () => {
    const device = await createSeededDevice(DATA)
    const resume = device.storage.pause()
    jest.useFakeTimers()
    const pendingStore = createAppStore(device)
    await jest.advanceTimersByTimeAsync(60_000)
    jest.useRealTimers()
    resume()
    expect(pickAppData((await pendingStore).getState())).toEqual(DATA)
  })
})

test('edits during a slow write are committed together, latest last', async () => {
  const { store, storage } = await createTestStore(DATA)
  const resume = storage.pause()
  for (const index of range(10)) {
    store.dispatch(toggleSetFlag({ setId: `s${index}`, flag: 'pinned' }))
    await waitForCommits()
  }
  resume()
  expect(await findStoredState(storage, [store.getState()])).toBe(0)
  expect(storage.getWrites()).toHaveLength(4)
})

test('an Erase that was killed before its clear is finished at the next start', async () => {
  const { storage } = await runAction(eraseAllData, { 1: 'kill' })
  await createAppStore(new FakeDevice(new FakeStorage(storage.values)))
  await waitForCommits()
  expect(storage.values.size).toBe(0)
})
