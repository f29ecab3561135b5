import chunk from 'lodash/chunk'
import compact from 'lodash/compact'
import isPlainObject from 'lodash/isPlainObject'
import { FieldError, FieldReader } from './backup/FieldReader'
import { clearMissingSetIds } from './backup/references'
import {
  alwaysKeepListSchema,
  pendingCopySchema,
  planEntrySchema,
  planListSchema,
  postListSchema,
  postSchema,
  schemaVersionSchema,
  setListSchema,
  setSchema,
  settingsSchema,
  timestampSchema,
} from './backup/schemas'
import { SCHEMA_VERSION, type AppData, type PlanEntry, type PostLog, type TagSet } from './models'
import { getNameKey } from './setNames'
import { mapWithProgress, runTask, type Task } from './task'

type ExportFile = AppData & { schemaVersion: number; exportedAt: string }

/** `fieldPath` is empty if the file as a whole is invalid. `message` is for the user. */
export type ExportFileResult =
  { success: true; data: ExportFile } | { success: false; fieldPath: string; message: string }

/** Returns a function that throws a FieldError when it is passed a key for the second time. */
function createUniquenessCheck(): (key: string, fieldPath: string) => void {
  const pathsByKey = new Map<string, string>()
  return (key, fieldPath) => {
    const firstPath = pathsByKey.get(key)
    if (firstPath) throw new FieldError(fieldPath, `is the same as ${firstPath}`)
    pathsByKey.set(key, fieldPath)
  }
}

// Records are frozen as they are read, which spares Immer a deep freeze that cannot be suspended.

function* readSets(reader: FieldReader, list: unknown): Task<TagSet[]> {
  const checkUniqueId = createUniquenessCheck()
  const checkUniqueName = createUniquenessCheck()
  const readSet = (value: unknown, index: number): TagSet | undefined => {
    const path = `sets[${index}]`
    const set = reader.readValue(setSchema, value, path)
    if (!set) return undefined
    checkUniqueId(set.id, `${path}.id`)
    checkUniqueName(getNameKey(set.name), `${path}.name`)
    return Object.freeze(reader.readTags(set, path))
  }
  const values = reader.readValue(setListSchema, list, 'sets') ?? []
  return compact(yield* mapWithProgress(values, readSet, [0, 0.3]))
}

function* readPosts(reader: FieldReader, list: unknown): Task<PostLog[]> {
  const checkUniqueId = createUniquenessCheck()
  const readPost = (value: unknown, index: number): PostLog | undefined => {
    const path = `posts[${index}]`
    const post = reader.readValue(postSchema, value, path)
    if (!post) return undefined
    checkUniqueId(post.id, `${path}.id`)
    return Object.freeze(reader.readTags(post, path))
  }
  const values = reader.readValue(postListSchema, list, 'posts') ?? []
  return compact(yield* mapWithProgress(values, readPost, [0.3, 0.95]))
}

function* readPlan(reader: FieldReader, list: unknown): Task<PlanEntry[]> {
  const checkUniqueDate = createUniquenessCheck()
  const readEntry = (value: unknown, index: number): PlanEntry | undefined => {
    const entry = reader.readValue(planEntrySchema, value, `plan[${index}]`)
    if (entry) checkUniqueDate(entry.date, `plan[${index}].date`)
    return entry
  }
  const values = reader.readValue(planListSchema, list, 'plan') ?? []
  return compact(yield* mapWithProgress(values, readEntry, [0.95, 1]))
}

function* readFields(root: Record<string, unknown>): Task<ExportFile> {
  const reader = new FieldReader()
  const schemaVersion = reader.readValue(schemaVersionSchema, root.schemaVersion, 'schemaVersion')
  const exportedAt = reader.readValue(timestampSchema, root.exportedAt, 'exportedAt')
  const sets = yield* readSets(reader, root.sets)
  const posts = yield* readPosts(reader, root.posts)
  const plan = yield* readPlan(reader, root.plan)
  const settings = reader.readValue(settingsSchema, root.settings, 'settings')
  const alwaysKeepList = reader.readValue(
    alwaysKeepListSchema,
    root.alwaysKeepTags,
    'alwaysKeepTags',
  )
  const alwaysKeepTags = reader.readTagList(alwaysKeepList ?? [], 'alwaysKeepTags').tags
  const copy = reader.readValue(pendingCopySchema, root.pendingCopy, 'pendingCopy')
  const pendingCopy = copy ? reader.readTags(copy, 'pendingCopy') : null
  if (reader.missingFieldError || !schemaVersion || !exportedAt || !settings) {
    throw reader.missingFieldError
  }
  const data = clearMissingSetIds({ sets, posts, plan, settings, alwaysKeepTags, pendingCopy })
  return { schemaVersion, exportedAt, ...data }
}

/** The suspendable form of `parseExportFile`. */
export function* readExportFile(text: string): Task<ExportFileResult> {
  let root: unknown
  try {
    root = JSON.parse(text.replace(/^\uFEFF/, ''))
  } catch {
    return { success: false, fieldPath: '', message: 'The file is not JSON, or it is incomplete.' }
  }
  if (!isPlainObject(root)) {
    return { success: false, fieldPath: '', message: 'The file is not a Sharpset backup.' }
  }
  yield 0
  try {
    return { success: true, data: yield* readFields(root as Record<string, unknown>) }
  } catch (error) {
    if (!(error instanceof FieldError)) throw error
    return { success: false, fieldPath: error.fieldPath, message: error.message }
  }
}

/** Validates and normalizes the text of a backup file. docs/backup-format.md has the rules. */
export function parseExportFile(text: string): ExportFileResult {
  return runTask(readExportFile(text))
}

function* writeRecords(records: readonly object[], progressRange: [number, number]): Task<string> {
  const writeBatch = (batch: object[]): string =>
    batch.map(record => JSON.stringify(record)).join(',\n')
  const batches = yield* mapWithProgress(chunk(records, 25), writeBatch, progressRange)
  return `[\n${batches.join(',\n')}\n]`
}

/** Writes `data` as the text of a backup file, one record a line. */
export function* writeExportFile(data: AppData, exportedAt: string): Task<string> {
  const fields = [
    `"schemaVersion":${SCHEMA_VERSION}`,
    `"exportedAt":${JSON.stringify(exportedAt)}`,
    `"sets":${yield* writeRecords(data.sets, [0, 0.3])}`,
    `"posts":${yield* writeRecords(data.posts, [0.3, 0.95])}`,
    `"plan":${yield* writeRecords(data.plan, [0.95, 1])}`,
    `"settings":${JSON.stringify(data.settings)}`,
    `"alwaysKeepTags":${JSON.stringify(data.alwaysKeepTags)}`,
    `"pendingCopy":${JSON.stringify(data.pendingCopy)}`,
  ]
  return `{\n${fields.join(',\n')}\n}\n`
}
