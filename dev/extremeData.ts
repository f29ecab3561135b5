import { MAX_PLAN_NOTE_LENGTH, MAX_TAG_LENGTH, MAX_TAGS_PER_SET } from '@app/constants/limits'
import { getLocalDate } from '@app/lib/calendar'
import { EMPTY_APP_DATA, type AppData } from '@app/lib/models'
import range from 'lodash/range'
import { createPost, createSet, readTags, subtractDays } from './records'

const LONG_NAME = 'Weekend wanderings through the markets of Western Marrakesh!'
const LONG_TAG = `#${'averylongtag'.repeat(9).slice(0, MAX_TAG_LENGTH)}`
const SCRIPT_TAGS = '#भारतयात्रा #नमस्ते #قهوة_الصباح #سفر #旅行好きな人と繋がりたい #写真 #ข้าว'
const LONG_NOTE = 'Shoot the spice stalls before the crowds arrive. '
  .repeat(6)
  .slice(0, MAX_PLAN_NOTE_LENGTH)

/** The longest texts, the largest numbers and several scripts, to check the layout. */
export function createExtremeData(now: Date): AppData {
  const createdAt = subtractDays(now, 400)
  const longTags = readTags(`${LONG_TAG} ${SCRIPT_TAGS} #followforfollow`)
  const outcomes = { likes: 12_345_678, comments: 0, saves: 1_234_567, reach: 987_654_321 }
  const platform = 'A platform label that uses all of its sixty characters, too!'
  return {
    ...EMPTY_APP_DATA,
    sets: [
      createSet('long', LONG_NAME, createdAt, {
        ...longTags,
        pinned: true,
        favorite: true,
        notes: LONG_NOTE,
      }),
      createSet('scripts', 'यात्रा · سفر · 旅行', createdAt, readTags(SCRIPT_TAGS)),
      createSet('full', 'Full set', createdAt, {
        tags: range(MAX_TAGS_PER_SET).map(index => `#tag${index}`),
      }),
      createSet('empty', 'Empty set', createdAt, {}),
    ],
    posts: [
      createPost('old', subtractDays(now, 380), {
        setId: 'long',
        tags: [LONG_TAG],
        platform,
        ...outcomes,
      }),
      createPost('future', subtractDays(now, -3), { setId: 'scripts', ...readTags(SCRIPT_TAGS) }),
    ],
    plan: [{ date: getLocalDate(now), setIds: ['long', 'scripts'], note: LONG_NOTE }],
    pendingCopy: { ...longTags, setId: 'long', copiedAt: subtractDays(now, 1) },
  }
}
