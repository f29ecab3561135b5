import { buildPost } from '@test/builders'
import { pickTags } from '../quickPick'

const postsNewestFirst = [
  buildPost({ tags: ['#recent', '#brand'] }),
  buildPost({ tags: ['#old', '#recent'] }),
]

test('picks always-keep tags, then never posted, then least recently posted', () => {
  expect(
    pickTags(['#recent', '#old', '#never', '#brand'], 3, ['#brand'], postsNewestFirst),
  ).toEqual(['#brand', '#never', '#old'])
})

test('picks no always-keep tag that is not a candidate', () => {
  expect(pickTags(['#old'], 5, ['#brand'], postsNewestFirst)).toEqual(['#old'])
})
