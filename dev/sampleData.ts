import { addDays, getLocalDate } from '@app/lib/calendar'
import { DEFAULT_SETTINGS, EMPTY_APP_DATA, type AppData, type TagSet } from '@app/lib/models'
import { createPost, createSet, readTags, subtractDays } from './records'

const SETS: [id: string, name: string, tagText: string, fields?: Partial<TagSet>][] = [
  [
    'bread',
    'Sourdough',
    '#sourdough #OpenCrumb #WildYeast #HomeBaker #levain #CrumbShot #RealBread #SlowFood #SlowMorning #MillAndOven #DutchOven #RyeBread #BakeDay #starter',
    { pinned: true, favorite: true, notes: 'For loaf photos. Swap in #ryebread on rye days.' },
  ],
  [
    'lisbon',
    'Lisbon trip',
    '#lisbon #alfama #tram28 #SlowTravel #PastelDeNata #miradouro #azulejos #CityBreak #portugal #GoldenHour',
    { pinned: true },
  ],
  [
    'coffee',
    'Morning coffee',
    '#PourOver #SpecialtyCoffee #SlowMorning #FlatWhite #LightRoast #HomeBarista #CoffeeCorner #MillAndOven #MorningBrew',
    { favorite: true },
  ],
  [
    'market',
    'Market finds',
    '#FarmersMarket #EatLocal #InSeason #HomeBaker #RealBread #SlowFood #BakeDay #MarketDay #FarmFresh #ShopSmall #harvest #followforfollow',
  ],
  [
    'studio',
    'Behind the scenes',
    '#bts #WorkInProgress #SmallBusiness #MeetTheMaker #MicroBakery #MillAndOven #EarlyShift',
  ],
  [
    'rye',
    'Rye days',
    '#sourdough #RyeBread #WildYeast #levain #RealBread #BakeDay #starter #HomeBaker',
  ],
  [
    'cafe',
    'Café visits',
    '#PourOver #SpecialtyCoffee #FlatWhite #LightRoast #HomeBarista #CoffeeCorner #MorningBrew #SlowMorning #CafeHopping',
  ],
]

const POSTS: [
  daysAgo: number,
  setId: string | null,
  platform: string,
  tagText: string,
  outcomes?: number[],
][] = [
  [42.1, 'bread', 'Instagram', '#sourdough #opencrumb #levain #starter', [312, 14, 38, 2_940]],
  [35.2, 'bread', 'Instagram', '#wildyeast #dutchoven #realbread', [455, 21, 52, 3_610]],
  [31.1, 'lisbon', 'Instagram', '#lisbon #tram28 #citybreak', [270, 9, 43, 2_870]],
  [27.15, 'bread', 'TikTok', '#crumbshot #bakeday #slowfood', [398, 17, 44, 3_380]],
  [23.1, 'studio', 'Instagram', '#bts #microbakery #millandoven', [186, 22, 12, 1_540]],
  [16.2, 'bread', 'Instagram', '#sourdough #homebaker #millandoven', [640, 31, 75, 5_120]],
  [14, 'market', 'Mastodon', '#farmersmarket #eatlocal #harvest'],
  [
    11.17,
    'coffee',
    'Instagram',
    '#pourover #slowmorning #flatwhite #millandoven',
    [224, 11, 19, 1_980],
  ],
  [7.12, null, 'Instagram', '#newyear #bakery #millandoven', [212, 8, 9]],
  [7, 'market', 'Mastodon', '#farmersmarket #inseason #homebaker #shopsmall', [38, 4, 6]],
  [
    4.74,
    'lisbon',
    'Instagram',
    '#lisbon #alfama #slowtravel #azulejos #goldenhour',
    [640, 27, 51, 4_940],
  ],
  [1.145, 'bread', 'TikTok', '#sourdough #homebaker #millandoven', [1_280, 46, 96, 8_020]],
  [1.139, 'bread', 'Instagram', '#sourdough #homebaker #millandoven'],
]

const PLAN: [dayOffset: number, setIds: string[], note?: string][] = [
  [-6, ['studio']],
  [-2, ['coffee']],
  [-1, ['bread']],
  [0, ['bread'], 'Crumb shot by 9'],
  [2, ['lisbon', 'market']],
  [3, ['studio'], 'Reel: shaping the loaves'],
]

/** Six weeks of an invented home baker's account, ending at `now`. */
export function createSampleData(now: Date): AppData {
  return {
    ...EMPTY_APP_DATA,
    sets: SETS.map(([id, name, tagText, fields], index) =>
      createSet(id, name, subtractDays(now, 44 + index), { ...readTags(tagText), ...fields }),
    ),
    posts: POSTS.map(([daysAgo, setId, platform, tagText, outcomes = []], index) => {
      const [likes = null, comments = null, saves = null, reach = null] = outcomes
      return createPost(`post-${index}`, subtractDays(now, daysAgo), {
        setId,
        platform,
        ...readTags(tagText),
        likes,
        comments,
        saves,
        reach,
      })
    }),
    plan: PLAN.map(([dayOffset, setIds, note = '']) => ({
      date: addDays(getLocalDate(now), dayOffset),
      setIds,
      note,
      updatedAt: subtractDays(now, 8),
    })),
    settings: { ...DEFAULT_SETTINGS, lastExportedAt: subtractDays(now, 5) },
    alwaysKeepTags: ['#millandoven'],
  }
}
