import * as fc from 'fast-check'
import range from 'lodash/range'
import { parseSetDocument } from '../setDocument'

const describeSets = text =>
  parseSetDocument(text).sets.map(({ name, tags }) => `${name}: ${tags.join(' ')}`)

/** Each of these documents holds the same two sets. */
const SHAPES = {
  'names above tags': 'My hashtag sets\n\nBirds:\n#heron\n#Wren\n\nInsect life\n#moth#beetle',
  'names before tags': 'Birds: #heron #wren\nInsect life - #moth, #beetle',
  'names without a delimiter': 'Birds #heron #wren\nInsect life #moth #beetle',
  'names under a title, without blank lines':
    'My sets\nBirds\n#heron #wren\nInsect life\n#moth #beetle',
  'a numbered list with labels':
    '1. **Birds**\nHashtags: #heron #wren\n2. **Insect life**\nHashtags:\n#moth #beetle',
  'nested bullets': '- Birds\n\t- #heron\n\t- #wren\n- Insect life\n\t- #moth\n\t- #beetle',
  'bracketed names': '[Birds]\n#heron #wren\n[Insect life]\n#moth #beetle',
  'notes without #': 'Birds: heron, wren\nInsect life: moth, beetle',
  'lists without # under names': 'Birds\nheron, wren\n\nInsect life\nmoth, beetle',
  'Markdown headings':
    '# Tag plan\n\nRotate these.\n\n## Birds\n```\n#heron #wren\n```\n\n## Insect life\nBest in June.\n- #moth\n- #beetle',
  'Markdown headings without #': '## Birds\n- heron\n- wren\n\n## Insect life\n- moth\n- beetle',
  'a Markdown title above plain names':
    '# Tag plan\n\nBirds\n#heron #wren\n\nInsect life\n#moth #beetle',
  'a Markdown table':
    '| Topic | Hashtags |\n|---|---|\n| Birds | `#Heron` `#wren` |\n| **Insect life** | #moth<br>#beetle |',
  'a Markdown table by column': 'Birds | Insect life\n:--|:--\n#heron | #moth\n#wren | #beetle',
  'a set a row': 'Name,Tags\nBirds,#heron #wren\nInsect life,"moth, beetle"',
  'a set a row with semicolons':
    '\uFEFFHashtags 2027;\n\nNAME;TAGS\nBirds;#heron #wren\n;\nInsect life;"moth, beetle"',
  'a set a row without a header': 'Birds,#heron,#wren\nInsect life,#moth,#beetle',
  'a set a row without a header or #': 'Birds,heron,wren\nInsect life,moth,beetle',
  'a set a row with other columns':
    'ID,Set name,Tag 1,Tag 2,Uses\n1,Birds,heron,wren,4\n2,Insect life,moth,beetle,9',
  'a set a row with unknown headers':
    'Teema\tAihetunnisteet\nBirds\t#heron #wren\nInsect life\t#moth #beetle',
  'a tag a row': 'Tag,Category\nheron,Birds\nmoth,Insect life\nwren,Birds\nbeetle,Insect life',
  'a tag a row with merged cells':
    'Set\tHashtag\nBirds\theron\n\twren\nInsect life\tmoth\n\tbeetle',
  'a set a column': 'Birds\tInsect life\n#heron\t#moth\n#wren\t#beetle',
  'a set a column with other columns':
    'No.,Birds,Insect life,Status\n1,#heron,#moth,done\n2,#wren,#beetle,done',
  'a set a column without #': 'Birds,Insect life\nheron,moth\nwren,beetle',
  'JSON names to tags':
    '{ "Birds": ["#heron", "wren"], "Small": { "Insect life": "#moth #beetle" } }',
  'JSON records':
    '[{"name":"Birds","tags":["heron","wren"]},{"Title":"Insect life","Hashtags":"moth beetle"}]',
  'a backup file':
    '{"schemaVersion":1,"sets":[{"name":"Birds","tags":["heron","wren"]},{"name":"Insect life","tags":["moth","beetle"]}],"posts":[{"tags":["x"]}]}',
}
const EXPECTED_SETS = ['Birds: #heron #wren', 'Insect life: #moth #beetle']

describe.each(Object.entries(SHAPES))('%s', (_shapeName, text) => {
  test.each([
    ['as it is', text],
    ['with CRLF', text.replaceAll('\n', '\r\n')],
    ['with CR', text.replaceAll('\n', '\r')],
    ['with blank lines around it', `\n\n${text}\n\n`],
    ['under a title', `Exported list\n\n${text.replace('\uFEFF', '')}`],
    ['in a code fence', `~~~text\n${text.replace('\uFEFF', '')}\n~~~`],
  ])('is read %s', (_description, variant) => {
    expect(describeSets(variant)).toEqual(EXPECTED_SETS)
  })
})

test('reads columns of unequal length', () => {
  expect(describeSets('Birds\tInsects\n#heron\t#moth\n#wren\t')).toEqual([
    'Birds: #heron #wren',
    'Insects: #moth',
  ])
})

test('numbers blocks of tags that have no name', () => {
  expect(describeSets('#a #b\n#c\n\n#d')).toEqual(['Set 1: #a #b #c', 'Set 2: #d'])
})

test('keeps a number sign in a name', () => {
  expect(describeSets('Set #1:\n#a\n\nC# tips: #b')).toEqual(['Set #1: #a', 'C# tips: #b'])
})

test('reports the lines that it did not use', () => {
  expect(
    parseSetDocument('Title\n\nBirds:\n#wren\n\nAsk about #ads on Monday.').unusedLines,
  ).toEqual(['Title', 'Ask about #ads on Monday.'])
})

test('reports the cells of a table without a header that it did not use', () => {
  expect(parseSetDocument('Birds,#heron,wren\nInsects,#moth,#beetle').unusedLines).toEqual(['wren'])
})

test('reports invalid tokens with their set', () => {
  expect(parseSetDocument('Birds\n#wren #2027').sets[0].invalidTokens).toEqual([
    { token: '#2027', reason: 'digitsOnly' },
  ])
})

test('keeps capitals and a notes column', () => {
  expect(parseSetDocument('Name,Tags,Notes\nBirds,#GreyHeron,Dawn only').sets).toMatchObject([
    { spellings: { '#greyheron': '#GreyHeron' }, notes: 'Dawn only' },
  ])
})

test.each([
  ['prose', 'Buy flour, then bake.\nCall the mill tomorrow.', 'No sets found'],
  ['a table that reads both ways', 'birds,insects\nheron,moth', 'which cells are names'],
  ['truncated JSON', '{"Birds": ["#wren"', 'looks like JSON'],
  ['an unclosed quotation mark', 'Name,Tags\nBirds,"#wren\nInsects,#moth', 'quotation mark'],
  [
    'too many sets',
    range(1_001)
      .map(index => `Set ${index}: #a`)
      .join('\n'),
    'The limit is 1,000',
  ],
])('explains why %s gives no sets', (_description, text, expectedMessage) => {
  expect(parseSetDocument(text)).toMatchObject({
    sets: [],
    errorMessage: expect.stringContaining(expectedMessage),
  })
})

test('gives sets or a message for arbitrary text', () => {
  const fragments = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(...'\n\n\t,;|"#:- {[', '#tag', 'Name', 'Tags', '|---|\n'),
  )
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: fragments, maxLength: 40, size: 'max' }), fc.json()),
      text => {
        const { sets, errorMessage } = parseSetDocument(text)
        expect(sets.length > 0).toBe(errorMessage === undefined)
      },
    ),
    { seed: 1, numRuns: 2_000 },
  )
})
