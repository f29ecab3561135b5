import { buildPlanEntry, buildPost, buildPostContent, buildSet, getTimestamp } from '@test/builders'
import { createTestStore } from '@test/storeHelpers'
import times from 'lodash/times'
import { deletePost, editPost, logPost, restorePost } from '../postThunks'
import { createSets, duplicateSet, editSet, replaceTag } from '../setThunks'
import { toggleSetFlag } from '../setsSlice'
import { deleteSet } from '../sharedActions'

const set = buildSet({ name: 'Bread', notes: 'Rye', pinned: true, favorite: true })

async function dispatchTo(data, action) {
  const { store } = await createTestStore(data)
  const result = store.dispatch(action)
  return { ...store.getState(), result, store }
}

describe('sets', () => {
  test.each([
    ['a pin', toggleSetFlag({ setId: set.id, flag: 'pinned' })],
    ['a favorite', toggleSetFlag({ setId: set.id, flag: 'favorite' })],
    ['a logged post', logPost(buildPostContent({ setId: set.id }))],
    ['a save without changes', editSet(set.id, set)],
  ])('%s leaves updatedAt unchanged', async (_description, action) => {
    expect((await dispatchTo({ sets: [set] }, action)).sets[0].updatedAt).toBe(set.updatedAt)
  })

  test('an edit advances updatedAt', async () => {
    expect(
      (await dispatchTo({ sets: [set] }, editSet(set.id, { ...set, notes: '' }))).sets[0].updatedAt,
    ).toBe(getTimestamp())
  })

  test('a duplicate takes the tags and notes, but no pin or favorite', async () => {
    expect((await dispatchTo({ sets: [set] }, duplicateSet(set))).sets[1]).toMatchObject({
      name: 'Bread copy',
      tags: set.tags,
      notes: 'Rye',
      pinned: false,
      favorite: false,
    })
  })

  test('a batch past the limit creates no set at all', async () => {
    const { sets, result } = await dispatchTo(
      { sets: times(999, () => buildSet()) },
      createSets([set, set]),
    )
    expect([sets.length, result]).toEqual([999, null])
  })

  test('a deleted set leaves its posts with their tags', async () => {
    const post = buildPost({ setId: set.id })
    expect((await dispatchTo({ sets: [set], posts: [post] }, deleteSet(set.id))).posts).toEqual([
      { ...post, setId: null },
    ])
  })

  test("a deleted set leaves the day's note", async () => {
    const entry = buildPlanEntry({ setIds: [set.id], note: 'By 9' })
    expect((await dispatchTo({ sets: [set], plan: [entry] }, deleteSet(set.id))).plan).toEqual([
      { ...entry, setIds: [] },
    ])
  })

  test('renaming a tag to one that the set has leaves no repeat', async () => {
    expect(
      (await dispatchTo({ sets: [set] }, replaceTag('#a', { tag: '#c', spelling: '#c' }))).sets[0]
        .tags,
    ).toEqual(['#c', '#b'])
  })

  test('a renamed tag is still always kept', async () => {
    const action = replaceTag('#a', { tag: '#z', spelling: '#z' })
    expect(
      (await dispatchTo({ sets: [set], alwaysKeepTags: ['#a'] }, action)).alwaysKeepTags,
    ).toEqual(['#z'])
  })
})

describe('posts', () => {
  test('a save without changes leaves updatedAt unchanged', async () => {
    const post = buildPost()
    expect(
      (await dispatchTo({ posts: [post] }, editPost(post.id, buildPostContent()))).posts,
    ).toEqual([post])
  })

  test('a restored post returns to its index', async () => {
    const posts = times(3, () => buildPost())
    const { store, result } = await dispatchTo({ posts }, deletePost(posts[1].id))
    store.dispatch(restorePost(result))
    expect(store.getState().posts).toEqual(posts)
  })

  test('a restored post loses a set that was deleted meanwhile', async () => {
    const post = buildPost({ setId: set.id })
    const { store, result } = await dispatchTo({ sets: [set], posts: [post] }, deletePost(post.id))
    store.dispatch(deleteSet(set.id))
    store.dispatch(restorePost(result))
    expect(store.getState().posts[0].setId).toBeNull()
  })
})
