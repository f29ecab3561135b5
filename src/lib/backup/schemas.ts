import {
  MAX_ALWAYS_KEEP_TAG_COUNT,
  MAX_ECHO_WINDOW,
  MAX_ID_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLAN_ENTRY_COUNT,
  MAX_PLAN_NOTE_LENGTH,
  MAX_PLATFORM_LENGTH,
  MAX_POST_COUNT,
  MAX_POST_NUMBER,
  MAX_SET_COUNT,
  MAX_SET_NAME_LENGTH,
  MAX_TAGS_PER_SET,
  MIN_ECHO_WINDOW,
} from '@app/constants/limits'
import * as z from 'zod/mini'
import { DEFAULT_SETTINGS, SCHEMA_VERSION } from '../models'
import { countCodePoints, formatNumber } from '../text'

// Each error text completes a sentence that starts with the path of the field.

function createStringSchema(maxLength: number): z.ZodMiniString<string> {
  const isWithinLimit = (text: string): boolean => countCodePoints(text) <= maxLength
  return z
    .string('must be text')
    .check(z.refine(isWithinLimit, `is over the limit of ${formatNumber(maxLength)} characters`))
}

function createIntegerSchema(minimum: number, maximum: number): z.ZodMiniNumberFormat {
  const error = `must be a whole number from ${minimum} to ${formatNumber(maximum)}`
  return z.int(error).check(z.minimum(minimum, error), z.maximum(maximum, error))
}

/** The elements are validated separately, so that the work can be suspended between them. */
function createListSchema(maxCount: number, noun: string): z.ZodMiniCustom<unknown[], unknown[]> {
  return z
    .custom<unknown[]>(Array.isArray, { error: `must be a list of ${noun}`, abort: true })
    .check(z.maxLength(maxCount, `is over the limit of ${formatNumber(maxCount)} ${noun}`))
}

const RECORD_ERROR = 'must be a record'
const TIMESTAMP_ERROR = 'must be a real date and time with a zone, like 2027-01-13T08:40:00Z'

/** ISO 8601 tools also write a space for the "T", and an offset without its colon. */
function standardizeTimestamp(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
}

export const timestampSchema = z.pipe(
  z.pipe(
    z.pipe(
      z.string(TIMESTAMP_ERROR).check(z.overwrite(standardizeTimestamp)),
      z.iso.datetime({ offset: true, error: TIMESTAMP_ERROR }),
    ),
    z.transform(text => new Date(text).toISOString()),
  ),
  // An offset can move the year outside 0000 to 9999, where string order is not chronological.
  z.string().check(z.regex(/^\d/, TIMESTAMP_ERROR)),
)

const idSchema = createStringSchema(MAX_ID_LENGTH).check(z.minLength(1, 'is empty'))
const booleanSchema = z.boolean('must be true or false')
const postNumberSchema = z.nullable(createIntegerSchema(0, MAX_POST_NUMBER))

const tagFields = {
  tags: createListSchema(MAX_TAGS_PER_SET, 'tags'),
  spellings: z.optional(z.record(z.string(), z.string('must be text'), RECORD_ERROR)),
}

export const schemaVersionSchema = z
  .int('must be a whole number')
  .check(
    z.minimum(1, 'must be 1 or more'),
    z.maximum(
      SCHEMA_VERSION,
      'is from a newer version of Sharpset. Update the app, then try again',
    ),
  )

export const setListSchema = createListSchema(MAX_SET_COUNT, 'sets')
export const postListSchema = createListSchema(MAX_POST_COUNT, 'posts')
export const planListSchema = createListSchema(MAX_PLAN_ENTRY_COUNT, 'planned days')
export const alwaysKeepListSchema = z.optional(createListSchema(MAX_ALWAYS_KEEP_TAG_COUNT, 'tags'))

export const setSchema = z.object(
  {
    id: idSchema,
    name: z.pipe(
      z.string('must be text').check(z.trim(), z.minLength(1, 'is empty')),
      createStringSchema(MAX_SET_NAME_LENGTH),
    ),
    ...tagFields,
    notes: createStringSchema(MAX_NOTE_LENGTH),
    pinned: booleanSchema,
    favorite: booleanSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  },
  RECORD_ERROR,
)

export const postSchema = z.object(
  {
    id: idSchema,
    postedAt: timestampSchema,
    setId: z.nullable(z.string('must be text or null')),
    ...tagFields,
    platform: createStringSchema(MAX_PLATFORM_LENGTH),
    captionLength: postNumberSchema,
    likes: postNumberSchema,
    comments: postNumberSchema,
    saves: postNumberSchema,
    reach: postNumberSchema,
    note: createStringSchema(MAX_NOTE_LENGTH),
    updatedAt: z.optional(timestampSchema),
  },
  RECORD_ERROR,
)

export const planEntrySchema = z.object(
  {
    date: z.iso.date('must be a real date, like 2027-01-13'),
    setIds: z.array(z.string('must be text'), 'must be a list of set ids'),
    note: createStringSchema(MAX_PLAN_NOTE_LENGTH),
    updatedAt: z.optional(timestampSchema),
  },
  RECORD_ERROR,
)

export const settingsSchema = z.object(
  {
    schemaVersion: schemaVersionSchema,
    echoWindow: createIntegerSchema(MIN_ECHO_WINDOW, MAX_ECHO_WINDOW),
    separator: z.enum(['space', 'newline'], 'must be "space" or "newline"'),
    showCapitals: z.prefault(booleanSchema, DEFAULT_SETTINGS.showCapitals),
    quickPickCount: z.prefault(
      createIntegerSchema(1, MAX_TAGS_PER_SET),
      DEFAULT_SETTINGS.quickPickCount,
    ),
    lastExportedAt: z.prefault(z.nullable(timestampSchema), null),
    exportReminderDismissedAt: z.prefault(z.nullable(timestampSchema), null),
  },
  RECORD_ERROR,
)

export const pendingCopySchema = z.nullish(
  z.object(
    {
      ...tagFields,
      setId: z.nullable(z.string('must be text or null')),
      copiedAt: timestampSchema,
    },
    RECORD_ERROR,
  ),
)
