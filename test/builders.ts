import { EMPTY_APP_DATA } from '@app/lib/models'
import omit from 'lodash/omit'
import uniqueId from 'lodash/uniqueId'

/** Wednesday 13 January 2027 at noon, local time: the initial time of the fake device. */
export const CURRENT_TIME = new Date(2027, 0, 13, 12)

export function getTimestamp({ daysAgo = 0, hoursAgo = 0 } = {}) {
  return new Date(CURRENT_TIME.getTime() - (daysAgo * 24 + hoursAgo) * 3_600_000).toISOString()
}

export function buildSet(overrides = {}) {
  const id = uniqueId('set-')
  return {
    id,
    name: `Name of ${id}`,
    tags: ['#a', '#b', '#c'],
    notes: '',
    pinned: false,
    favorite: false,
    createdAt: getTimestamp({ daysAgo: 2 }),
    updatedAt: getTimestamp({ daysAgo: 2 }),
    ...overrides,
  }
}

export function buildPost(overrides = {}) {
  return {
    id: uniqueId('post-'),
    postedAt: getTimestamp({ daysAgo: 1 }),
    setId: null,
    tags: ['#x'],
    platform: '',
    captionLength: null,
    likes: null,
    comments: null,
    saves: null,
    reach: null,
    note: '',
    updatedAt: getTimestamp({ daysAgo: 1 }),
    ...overrides,
  }
}

export function buildPlanEntry(overrides = {}) {
  return {
    date: '2027-01-13',
    setIds: [],
    note: '',
    updatedAt: getTimestamp({ daysAgo: 1 }),
    ...overrides,
  }
}

/** `settings` may be partial. */
export function buildAppData({ settings = {}, ...overrides } = {}) {
  return { ...EMPTY_APP_DATA, settings: { ...EMPTY_APP_DATA.settings, ...settings }, ...overrides }
}

export function buildTags(tagCount: number, prefix = 'tag') {
  return Array.from({ length: tagCount }, (_, index) => `#${prefix}${index}`)
}

/** The fields that Log Post supplies. */
export function buildPostContent(overrides = {}) {
  return omit(buildPost(overrides), 'id', 'updatedAt')
}
