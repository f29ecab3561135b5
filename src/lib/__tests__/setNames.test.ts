import { createUniqueName, getNameKeys, validateSetName } from '../setNames'

const getKeys = (...names) => getNameKeys(names.map(name => ({ name })))

test.each([
  ['   ', 'Give the set a name.'],
  ['a'.repeat(61), 'A name can have up to 60 characters.'],
  [' CAFE\u0301 ', 'Another set already has this name.'],
  ['🍞'.repeat(60), null],
])('validates the name %j', (name, expectedMessage) => {
  expect(validateSetName(name, getKeys('Café'))).toBe(expectedMessage)
})

test('a copy gets a number if its name is taken', () => {
  expect(createUniqueName('Bread', getKeys('Bread', 'bread COPY'), ' copy')).toBe('Bread copy 2')
})

test('a long name is shortened so that the suffix fits', () => {
  expect(createUniqueName('🍞'.repeat(60), getKeys(), ' copy')).toBe(`${'🍞'.repeat(55)} copy`)
})
