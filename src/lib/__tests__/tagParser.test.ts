import * as fc from 'fast-check'
import { parseTags, suggestCorrection } from '../tagParser'

describe('parseTags', () => {
  test.each([
    [
      'case, repeated signs and punctuation',
      '#Travel travel, ##sun 123 #sun!',
      ['#travel', '#sun'],
      2,
      ['digitsOnly'],
    ],
    ['Devanagari and Tamil vowel signs', '#भारत #தமிழ்', ['#भारत', '#தமிழ்'], 0, []],
    ['Thai tone marks', '#ข้าว #ขาว', ['#ข้าว', '#ขาว'], 0, []],
    ['Persian zero-width non-joiner', '#کتاب\u200Cخانه', ['#کتاب\u200Cخانه'], 0, []],
    ['Turkish dotted capital I', '#İzmir #izmir #ılık', ['#izmir', '#ılık'], 1, []],
    ['composed and decomposed accents', '#café #cafe\u0301 #cafe', ['#café', '#cafe'], 1, []],
    ['full-width number sign and space', '＃旅行\u3000＃写真', ['#旅行', '#写真'], 0, []],
    ['ideographic and full-width commas', '#猫、#犬，#鳥', ['#猫', '#犬', '#鳥'], 0, []],
    ['tags without spaces', '#sea#sun#sand', ['#sea', '#sun', '#sand'], 0, []],
    ['emoji before a tag', '🌊#surf', ['#surf'], 0, ['invalidCharacter']],
    ['emoji inside a tag', '#sun🌞', [], 0, ['invalidCharacter']],
    [
      'hyphen and apostrophe',
      "#road-trip #mother'sday",
      [],
      0,
      ['invalidCharacter', 'invalidCharacter'],
    ],
    ['Catalan middle dot', '#pel·lícula', ['#pel·lícula'], 0, []],
    [
      'zero-width space and soft hyphen',
      '#sun\u200B #foto\u00ADgrafie',
      ['#sun', '#fotografie'],
      0,
      [],
    ],
    ['spacer lines', '#coffee\u2800\n\u2800\n.\n#tea', ['#coffee', '#tea'], 0, ['empty']],
    ['link and mention', 'example.com/page#top @example #art', ['#art'], 0, ['link', 'mention']],
    ['brackets and quotation marks', '(#paris) „#berlin“', ['#paris', '#berlin'], 0, []],
    ['underscores', '#_draft_', ['#_draft_'], 0, []],
    ['digits of other scripts', '#第３回 #۱۲۳', ['#第３回'], 0, ['digitsOnly']],
    [
      'the length limit',
      `#${'a'.repeat(100)} #${'b'.repeat(101)}`,
      [`#${'a'.repeat(100)}`],
      0,
      ['tooLong'],
    ],
    ['a final geresh', '#צ׳יפס׳', ['#צ׳יפס׳'], 0, []],
    ['backticks and vertical bars', '|`#glaze`|', ['#glaze'], 0, []],
    ['Arabic separators', '#قهوة،#شاي؛#ماء', ['#قهوة', '#شاي', '#ماء'], 0, []],
    ['a keycap emoji', '#a1\uFE0F\u20E3', [], 0, ['invalidCharacter']],
    ['a combining mark without a base', '#\u0301a', [], 0, ['invalidCharacter']],
    ['a link with a scheme', 'https://example.org/a#b', [], 0, ['link']],
    ['a sentence that runs into a tag', 'Done.Enjoy#cake', ['#cake'], 0, ['invalidCharacter']],
    ['length in code points', `#${'𠮷'.repeat(100)}`, [`#${'𠮷'.repeat(100)}`], 0, []],
  ])('handles %s', (_description, text, expectedTags, expectedDuplicateCount, expectedReasons) => {
    const { tags, duplicateTags, invalidTokens } = parseTags(text)
    expect(tags).toEqual(expectedTags)
    expect(duplicateTags).toHaveLength(expectedDuplicateCount)
    expect(invalidTokens.map(({ reason }) => reason)).toEqual(expectedReasons)
  })

  test('records the first spelling with capitals', () => {
    expect(parseTags('#slowtravel #SlowTravel #SLOWTRAVEL #sun').spellings).toEqual({
      '#slowtravel': '#SlowTravel',
    })
  })

  test('reports plain words beside #tags', () => {
    expect(parseTags('Fresh loaf #bread').hasPlainWords).toBe(true)
  })

  test('reports no plain words in a list without any #', () => {
    expect(parseTags('bread, rye').hasPlainWords).toBe(false)
  })

  test('skips every token without a # on request', () => {
    expect(parseTags('Loaf 12 @baker #bread', { ignorePlainWords: true })).toMatchObject({
      tags: ['#bread'],
      invalidTokens: [],
    })
  })

  test.each([
    ['punctuation', '!'.repeat(100_000), 'empty'],
    ['number signs', '#'.repeat(100_000), 'empty'],
    ['combining marks', `a${'\u0301\u0316'.repeat(50_000)}`, 'tooLong'],
  ])('reports a long run of %s as one invalid token', (_description, text, expectedReason) => {
    expect(parseTags(text).invalidTokens).toEqual([{ token: text, reason: expectedReason }])
  })
})

describe('parseTags on arbitrary text', () => {
  const characters = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(...'#＃ ,.@/_aAİΣJ1é·׳猫', '\u0301', '\u030C', '\u200C', '\u200B', '\uD800'),
  )
  const texts = fc.string({ unit: characters, maxLength: 60, size: 'max' })
  const options = { seed: 1, numRuns: 1_000 }

  test('returns its own tags unchanged', () => {
    fc.assert(
      fc.property(texts, text => {
        const { tags } = parseTags(text)
        expect(parseTags(tags.join(' '))).toMatchObject({
          tags,
          duplicateTags: [],
          invalidTokens: [],
        })
      }),
      options,
    )
  })

  test('records only spellings that parse to their tag', () => {
    fc.assert(
      fc.property(texts, text => {
        const { spellings } = parseTags(text)
        expect(parseTags(Object.values(spellings).join(' ')).tags).toEqual(Object.keys(spellings))
      }),
      options,
    )
  })
})

describe('suggestCorrection', () => {
  test.each([
    ['#Road-Trip', '#RoadTrip'],
    ['#sun☀️', '#sun'],
    ['#1-2', null],
    ['🌊', null],
    ['@baker', null],
  ])('maps %s to %s', (text, expectedCorrection) => {
    expect(suggestCorrection(parseTags(text).invalidTokens[0])).toBe(expectedCorrection)
  })
})
