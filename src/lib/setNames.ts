import { MAX_SET_NAME_LENGTH } from '@app/constants/limits'
import { countCodePoints, foldCase, truncateCodePoints } from './text'

/** Returns the form in which set names are compared. */
export function getNameKey(name: string): string {
  return foldCase(name.trim())
}

export function getNameKeys(sets: readonly { name: string }[]): Set<string> {
  return new Set(sets.map(set => getNameKey(set.name)))
}

/** Returns a message for the user, or null if `name` is valid and not in `usedNameKeys`. */
export function validateSetName(name: string, usedNameKeys: ReadonlySet<string>): string | null {
  if (name.trim() === '') return 'Give the set a name.'
  if (countCodePoints(name.trim()) > MAX_SET_NAME_LENGTH) {
    return `A name can have up to ${MAX_SET_NAME_LENGTH} characters.`
  }
  return usedNameKeys.has(getNameKey(name)) ? 'Another set already has this name.' : null
}

/**
 * Returns `baseName + suffix`, followed by a number from 2 if that name is in `usedNameKeys`.
 * `baseName` is shortened so that the result has at most MAX_SET_NAME_LENGTH code points.
 */
export function createUniqueName(
  baseName: string,
  usedNameKeys: ReadonlySet<string>,
  suffix = '',
): string {
  for (let number = 1; ; number++) {
    const fullSuffix = number === 1 ? suffix : `${suffix} ${number}`
    const prefix = truncateCodePoints(baseName.trim(), MAX_SET_NAME_LENGTH - fullSuffix.length)
    const name = prefix.trimEnd() + fullSuffix
    if (!usedNameKeys.has(getNameKey(name))) return name
  }
}
