import { buildAppData, buildPlanEntry, buildPost, buildSet, getTimestamp } from '@test/builders'
import times from 'lodash/times'
import { planImport } from '../backup/importPlan'
import { runTask } from '../task'

const older = getTimestamp({ daysAgo: 2 })
const newer = getTimestamp({ daysAgo: 1 })
const createPlan = (local, incoming, mode = 'merge') =>
  runTask(planImport(buildAppData(local), buildAppData(incoming), mode))

test.each([
  ['a newer incoming record', older, newer, 'incoming'],
  ['a newer local record', newer, older, 'local'],
  ['a tie', older, older, 'local'],
  ['no incoming updatedAt', older, undefined, 'local'],
  ['no local updatedAt', undefined, older, 'incoming'],
])(
  'Merge resolves an id clash with %s',
  (_description, localUpdatedAt, incomingUpdatedAt, expectedNote) => {
    const { data } = createPlan(
      { posts: [buildPost({ id: 'p', note: 'local', updatedAt: localUpdatedAt })] },
      { posts: [buildPost({ id: 'p', note: 'incoming', updatedAt: incomingUpdatedAt })] },
    )
    expect(data.posts).toMatchObject([{ note: expectedNote }])
  },
)

test('Merge matches plan entries by date', () => {
  const incoming = buildPlanEntry({ note: 'incoming', updatedAt: newer })
  expect(
    createPlan(
      { plan: [buildPlanEntry({ note: 'local', updatedAt: older })] },
      { plan: [incoming] },
    ).data.plan,
  ).toEqual([incoming])
})

test('Merge numbers an incoming set whose name is taken, past the other incoming names', () => {
  const { data } = createPlan(
    { sets: [buildSet({ name: 'Bread' })] },
    { sets: [buildSet({ name: 'bread' }), buildSet({ name: 'Bread 2' })] },
  )
  expect(data.sets.map(set => set.name)).toEqual(['Bread', 'bread 3', 'Bread 2'])
})

test('Merge unites the always-keep tags', () => {
  expect(
    createPlan({ alwaysKeepTags: ['#a'] }, { alwaysKeepTags: ['#b', '#a'] }).data.alwaysKeepTags,
  ).toEqual(['#a', '#b'])
})

test.each([
  ['merge', 3],
  ['replace', 7],
])('%s leaves an Echo Cut window of %i', (mode, expectedWindow) => {
  expect(
    createPlan({ settings: { echoWindow: 3 } }, { settings: { echoWindow: 7 } }, mode).data.settings
      .echoWindow,
  ).toBe(expectedWindow)
})

test('Replace counts added, updated and removed records, and not equal ones', () => {
  const [equal, edited, removed, added] = times(4, () => buildSet())
  const { changes } = createPlan(
    { sets: [equal, edited, removed] },
    { sets: [{ ...equal }, { ...edited, notes: 'new' }, added] },
    'replace',
  )
  expect(changes.sets).toEqual({ addedCount: 1, updatedCount: 1, removedCount: 1 })
})

test('a Merge past the set limit names the limit', () => {
  expect(
    createPlan({ sets: times(1_000, () => buildSet()) }, { sets: [buildSet()] }).limitMessage,
  ).toBe('Merging would make 1,001 sets. The limit is 1,000.')
})
