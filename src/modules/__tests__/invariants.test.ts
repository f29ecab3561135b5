import { mergeData } from '@app/lib/backup/merge'
import { parseExportFile, writeExportFile } from '@app/lib/exportFile'
import { pickAppData } from '@app/lib/models'
import { getNameKeys } from '@app/lib/setNames'
import { parseTags } from '@app/lib/tagParser'
import { runTask } from '@app/lib/task'
import { buildAppData, buildPostContent, buildSet, getTimestamp } from '@test/builders'
import { createTestStore, loadStoredData } from '@test/storeHelpers'
import * as fc from 'fast-check'
import { addAlwaysKeepTag } from '../alwaysKeepSlice'
import { copyTags } from '../copyThunks'
import { copyPreviousWeek, planDay } from '../planThunks'
import { deletePost, logPost } from '../postThunks'
import { createSets, duplicateSet, editSet, replaceTag } from '../setThunks'
import { deleteSet } from '../sharedActions'
import { eraseAllData, importBackup } from '../storageThunks'

const names = fc.constantFrom(
  'Bread',
  'bread ',
  'Bread 2',
  'Bread copy',
  'é'.repeat(60),
  'E\u0301'.repeat(30),
)
const contents = fc
  .record({ name: names, words: fc.subarray(['#a', '#İz', '#SlowTravel', '#旅']) })
  .map(({ name, words }) => ({ name, notes: '', ...parseTags(words.join(' ')) }))

/** Each creates an action from a set, which may no longer exist, and new content. */
const ACTION_CREATORS = [
  (_set, content) => createSets([content, content]),
  (set, content) => editSet(set.id, content),
  set => duplicateSet(set),
  set => deleteSet(set.id),
  (set, content) => logPost(buildPostContent({ setId: set.id, tags: content.tags })),
  (_set, _content, state) => deletePost(state.posts[0]?.id),
  set => planDay({ date: '2027-01-06', setIds: [set.id], note: '' }),
  () => copyPreviousWeek(['2027-01-13']),
  set => copyTags(set, set.id),
  () => addAlwaysKeepTag('#a'),
  () => replaceTag('#a', { tag: '#slowtravel', spelling: '#SLOWtravel' }),
  () => replaceTag('#slowtravel', null),
  (set, { name }, state) =>
    importBackup(
      mergeData(
        state,
        buildAppData({
          sets: [{ ...set, name: name.trim(), updatedAt: getTimestamp({ daysAgo: -1 }) }],
        }),
      ),
      'merge',
    ),
  () => eraseAllData(),
]
const steps = fc.array(fc.tuple(fc.constantFrom(...ACTION_CREATORS), fc.nat(), contents), {
  maxLength: 25,
  size: 'max',
})

function assertAfterAnyActions(checkState) {
  return fc.assert(
    fc.asyncProperty(steps, async stepList => {
      const { store, storage } = await createTestStore()
      const knownSets = new Set([buildSet()])
      for (const [createAction, setNumber, content] of stepList) {
        store.getState().sets.forEach(set => knownSets.add(set))
        store.dispatch(
          createAction([...knownSets][setNumber % knownSets.size], content, store.getState()),
        )
      }
      const storedData = await loadStoredData(storage)
      checkState(pickAppData(store.getState()), storedData)
    }),
    { seed: 1, numRuns: 150 },
  )
}

test('any sequence of actions keeps names unique', () =>
  assertAfterAnyActions(({ sets }) => expect(getNameKeys(sets).size).toBe(sets.length)))

test('any sequence of actions keeps references valid', () =>
  assertAfterAnyActions(({ sets, posts, plan, pendingCopy }) => {
    const references = [
      ...posts.map(post => post.setId),
      ...plan.flatMap(entry => entry.setIds),
      pendingCopy?.setId,
    ]
    expect(sets.map(set => set.id)).toEqual(expect.arrayContaining(references.filter(Boolean)))
  }))

test('any sequence of actions is stored', () =>
  assertAfterAnyActions((data, storedData) => expect(storedData).toEqual(data)))

test('any sequence of actions can be exported and imported unchanged', () =>
  assertAfterAnyActions(data => {
    const result = parseExportFile(runTask(writeExportFile(data, getTimestamp())))
    expect(pickAppData(result.data)).toEqual(data)
  }))
