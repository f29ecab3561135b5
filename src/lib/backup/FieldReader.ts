import { MAX_PASTE_LENGTH } from '@app/constants/limits'
import get from 'lodash/get'
import * as z from 'zod/mini'
import type { SpelledTags, Spellings } from '../models'
import { INVALID_REASON_LABELS, parseTags } from '../tagParser'
import { abbreviateText } from '../text'

/** `problem` completes a sentence for the user that starts with `fieldPath`. */
export class FieldError extends Error {
  readonly fieldPath: string

  constructor(fieldPath: string, problem: string) {
    super(`${fieldPath} ${problem}.`)
    this.fieldPath = fieldPath
  }
}

type UncheckedTags = { tags: unknown[]; spellings?: Spellings }

function appendPath(path: string, keys: readonly PropertyKey[]): string {
  return path + keys.map(key => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`)).join('')
}

/**
 * Validates the fields of one backup file. An invalid value throws a FieldError at once. A missing
 * field is only recorded, so that an invalid value later in the file is reported before it.
 */
export class FieldReader {
  missingFieldError?: FieldError
  private readonly parsedTags = new Map<unknown, { tag: string; spelling?: string }>()

  /** Returns undefined if `value` or one of its fields is missing. */
  readValue<T>(schema: z.ZodMiniType<T>, value: unknown, path: string): T | undefined {
    const result = z.safeParse(schema, value)
    if (result.success) return result.data

    for (const issue of result.error.issues) {
      const fieldPath = appendPath(path, issue.path)
      const input: unknown = issue.path.length > 0 ? get(value, issue.path) : value
      if (input !== undefined) throw new FieldError(fieldPath, issue.message)
      this.missingFieldError ??= new FieldError(fieldPath, 'is missing')
    }
    return undefined
  }

  /** Normalizes `values`, the list at `path`, to unique tags. */
  readTagList(values: readonly unknown[], path: string): Required<SpelledTags> {
    const tags = new Set<string>()
    const spellings: Spellings = {}
    values.forEach((value, index) => {
      const { tag, spelling } =
        this.parsedTags.get(value) ?? this.parseTag(value, `${path}[${index}]`)
      tags.add(tag)
      if (spelling) spellings[tag] ??= spelling
    })
    return { tags: Array.from(tags), spellings }
  }

  /** Returns `record`, the record at `path`, with normalized `tags` and checked `spellings`. */
  readTags<T extends UncheckedTags>(
    record: T,
    path: string,
  ): Omit<T, keyof UncheckedTags> & SpelledTags {
    const { tags, spellings } = this.readTagList(record.tags, `${path}.tags`)
    const { spellings: declaredSpellings = {}, ...otherFields } = record
    for (const [key, value] of Object.entries(declaredSpellings)) {
      const fieldPath = `${path}.spellings.${key}`
      const { tag, spelling } = this.parsedTags.get(value) ?? this.parseTag(value, fieldPath)
      if (tag !== key) throw new FieldError(fieldPath, 'is not a spelling of that tag')
      if (spelling && tags.includes(tag)) spellings[tag] = spelling
    }
    const hasSpellings = Object.keys(spellings).length > 0
    return {
      ...(otherFields as Omit<T, keyof UncheckedTags>),
      tags,
      ...(hasSpellings && { spellings }),
    }
  }

  private parseTag(value: unknown, path: string): { tag: string; spelling?: string } {
    if (typeof value !== 'string') throw new FieldError(path, 'must be text')
    if (value.length > MAX_PASTE_LENGTH) throw new FieldError(path, 'is too long to be a tag')
    const { tags, spellings, invalidTokens } = parseTags(value)
    const [tag] = tags
    const [invalidToken] = invalidTokens
    if (!tag || tags.length > 1 || invalidToken) {
      const reason = invalidToken ? INVALID_REASON_LABELS[invalidToken.reason] : 'Not a single tag'
      throw new FieldError(path, `(“${abbreviateText(value)}”) is invalid: ${reason.toLowerCase()}`)
    }
    const parsedTag = { tag, spelling: spellings[tag] }
    this.parsedTags.set(value, parsedTag)
    return parsedTag
  }
}
