import { parseWholeNumber } from '../wholeNumber'

test.each([
  ['', null],
  ['0', 0],
  [' 42 ', 42],
  ['1,280', 1280],
  ['1.280', 1280],
  ['1\u202F280', 1280],
  ['1’280’000', 1_280_000],
  ['12,80,000', 1_280_000],
  ['١٢٨٠', 1280],
  ['१२८०', 1280],
  ['１２８０', 1280],
])('parses %j as %s', (text, value) => {
  expect(parseWholeNumber(text)).toEqual({ value })
})

test.each(['1.5', '1.2k', '12,80', '0.500', '1,280.000', '1e3', 'many'])(
  'asks for a whole number in place of %s',
  text => {
    expect(parseWholeNumber(text)).toEqual({ message: 'Use a whole number, like 1200.' })
  },
)

test('refuses a negative number', () => {
  expect(parseWholeNumber('-5')).toEqual({ message: 'Use 0 or more.' })
})

test('refuses a number that would lose precision', () => {
  expect(parseWholeNumber('9'.repeat(17))).toEqual({
    message: 'Use at most 9,007,199,254,740,991.',
  })
})
