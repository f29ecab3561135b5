import { MAX_POST_COUNT, MAX_SET_COUNT, MAX_TAGS_PER_SET } from '@app/constants/limits'
import { getLocalDate } from '@app/lib/calendar'
import { DEFAULT_SETTINGS, EMPTY_APP_DATA, type AppData } from '@app/lib/models'
import range from 'lodash/range'
import { createPost, createSet, subtractDays } from './records'

export type DataSize = { setCount: number; tagsPerSet: number; postCount: number }

export const DATA_SIZES = {
  small: { setCount: 40, tagsPerSet: 20, postCount: 500 },
  large: { setCount: MAX_SET_COUNT, tagsPerSet: MAX_TAGS_PER_SET, postCount: 10_000 },
  postLimit: { setCount: MAX_SET_COUNT, tagsPerSet: MAX_TAGS_PER_SET, postCount: MAX_POST_COUNT },
} satisfies Record<string, DataSize>

const WORDS =
  'slow bread city light trail coffee garden studio film river market winter daily craft wild home'.split(
    ' ',
  )
const PLATFORMS = ['Instagram', 'TikTok', 'Mastodon', 'Threads']
const HISTORY_DAY_COUNT = 3_650

/** The Park-Miller generator. Returns a function that gives integers from 0 to `bound` - 1. */
function createRandom(seed: number): (bound: number) => number {
  let state = seed
  return bound => {
    state = (state * 48_271) % 2_147_483_647
    return Math.floor((state / 2_147_483_647) * bound)
  }
}

function formatTag(rank: number): string {
  return `#${WORDS[rank % 16]}${WORDS[(rank >> 4) % 16]}${rank >> 8 || ''}`
}

function formatId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`
}

/**
 * Seeded data with Zipf-distributed tags, from a vocabulary of a tenth of all set tags (at least
 * 500). Every 20th set is a near copy of the one before it. A post has 5 to 30 tags of its set.
 */
export function generateData(
  { setCount, tagsPerSet, postCount }: DataSize,
  now: Date,
  seed = 1,
): AppData {
  const getRandomInteger = createRandom(seed)
  const vocabularySize = Math.max(500, (setCount * tagsPerSet) / 10)
  const fillTags = (initialTags: string[]): string[] => {
    const tags = new Set(initialTags)
    while (tags.size < tagsPerSet)
      tags.add(formatTag(Math.floor(vocabularySize ** (getRandomInteger(1e6) / 1e6))))
    return Array.from(tags)
  }

  let previousTags: string[] = []
  const sets = range(setCount).map(index => {
    previousTags = fillTags(index % 20 === 19 ? previousTags.slice(tagsPerSet / 10) : [])
    const name = `${WORDS[getRandomInteger(16)]} ${WORDS[getRandomInteger(16)]} ${index + 1}`
    return createSet(formatId(index), name, subtractDays(now, index + 1), {
      tags: previousTags,
      pinned: index < 3,
    })
  })
  const posts = range(postCount).map(index => {
    const set = sets[getRandomInteger(setCount)]
    const tagCount = Math.min(tagsPerSet, 5 + getRandomInteger(26))
    const startIndex = getRandomInteger(tagsPerSet - tagCount + 1)
    return createPost(
      formatId(setCount + index),
      subtractDays(now, HISTORY_DAY_COUNT * (1 - index / postCount)),
      {
        setId: set?.id,
        tags: set?.tags.slice(startIndex, startIndex + tagCount),
        platform: PLATFORMS[getRandomInteger(PLATFORMS.length)],
        ...(index % 5 > 0 && {
          likes: getRandomInteger(2_000),
          comments: getRandomInteger(80),
          reach: getRandomInteger(20_000),
        }),
      },
    )
  })
  const plan = range(Math.min(postCount / 4, HISTORY_DAY_COUNT)).map(daysAgo => ({
    date: getLocalDate(subtractDays(now, daysAgo)),
    setIds: [formatId(getRandomInteger(setCount))],
    note: '',
  }))
  const settings = { ...DEFAULT_SETTINGS, lastExportedAt: now.toISOString() }
  return { ...EMPTY_APP_DATA, sets, posts, plan, settings }
}

/** The worst case of the redundancy scan: every one of the 499,500 pairs is similar. */
export function generateSimilarSets(now: Date): AppData {
  const sharedTags = range(MAX_TAGS_PER_SET - 1).map(formatTag)
  const sets = range(MAX_SET_COUNT).map(index =>
    createSet(formatId(index), `Variant ${index + 1}`, now.toISOString(), {
      tags: [...sharedTags, `#variant${index}`],
    }),
  )
  return { ...EMPTY_APP_DATA, sets }
}
