import { MAX_NOTE_LENGTH, MAX_PLATFORM_LENGTH, MAX_TAGS_PER_SET } from '@app/constants/limits'
import * as z from 'zod/mini'
import { validatePasteLength } from './cleanTags'
import { createMaxLengthSchema, createTextSchema } from './formSchemas'
import type { PostLog, SpelledTags } from './models'
import { attachSpellings, spellTag } from './spellings'
import { INVALID_REASON_LABELS, parseTags } from './tagParser'
import { abbreviateText } from './text'
import { parseWholeNumber } from './wholeNumber'

export type PostContent = Omit<PostLog, 'id' | 'updatedAt'>

function validateTagText(text: string): string | null {
  const lengthMessage = validatePasteLength(text)
  if (lengthMessage) return lengthMessage
  const { tags, invalidTokens } = parseTags(text)
  // Spacer lines of a pasted caption, such as a lone ".", hold nothing that could be lost.
  const invalidToken = invalidTokens.find(({ reason }) => reason !== 'empty')
  if (invalidToken) {
    const reason = INVALID_REASON_LABELS[invalidToken.reason].toLowerCase()
    return `Fix or remove “${abbreviateText(invalidToken.token)}”: ${reason}.`
  }
  if (tags.length <= MAX_TAGS_PER_SET) return null
  return `A post can have up to ${MAX_TAGS_PER_SET} tags. This has ${tags.length}.`
}

const numberTextSchema = createTextSchema(text => {
  const result = parseWholeNumber(text)
  return 'message' in result ? result.message : null
})

export const postFormSchema = z.object({
  postedAt: z.string(),
  setId: z.nullable(z.string()),
  tagText: createTextSchema(validateTagText),
  platform: createMaxLengthSchema(MAX_PLATFORM_LENGTH),
  captionLength: numberTextSchema,
  likes: numberTextSchema,
  comments: numberTextSchema,
  saves: numberTextSchema,
  reach: numberTextSchema,
  note: createMaxLengthSchema(MAX_NOTE_LENGTH),
})

export type PostFormValues = z.infer<typeof postFormSchema>

export function formatTagText({ tags, spellings }: SpelledTags, showCapitals: boolean): string {
  return tags.map(tag => (showCapitals ? spellTag(tag, spellings) : tag)).join(' ')
}

export function createPostFormValues(
  post: Partial<PostContent> & Pick<PostContent, 'postedAt'>,
  showCapitals: boolean,
): PostFormValues {
  return {
    postedAt: post.postedAt,
    setId: post.setId ?? null,
    tagText: formatTagText({ tags: post.tags ?? [], spellings: post.spellings }, showCapitals),
    platform: post.platform ?? '',
    captionLength: String(post.captionLength ?? ''),
    likes: String(post.likes ?? ''),
    comments: String(post.comments ?? ''),
    saves: String(post.saves ?? ''),
    reach: String(post.reach ?? ''),
    note: post.note ?? '',
  }
}

function readNumber(text: string): number | null {
  const result = parseWholeNumber(text)
  return 'value' in result ? result.value : null
}

/** Converts valid `values`. `spellingSource` supplies the capitals that `tagText` does not show. */
export function readPostFormValues(
  values: PostFormValues,
  spellingSource: Pick<SpelledTags, 'spellings'>,
): PostContent {
  const parsed = parseTags(values.tagText)
  return {
    postedAt: values.postedAt,
    setId: values.setId,
    ...attachSpellings(parsed.tags, [parsed, spellingSource]),
    platform: values.platform.trim(),
    captionLength: readNumber(values.captionLength),
    likes: readNumber(values.likes),
    comments: readNumber(values.comments),
    saves: readNumber(values.saves),
    reach: readNumber(values.reach),
    note: values.note.trim(),
  }
}
