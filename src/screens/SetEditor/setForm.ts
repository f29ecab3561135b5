import { MAX_NOTE_LENGTH } from '@app/constants/limits'
import { validatePasteLength } from '@app/lib/cleanTags'
import { createMaxLengthSchema, createTextSchema } from '@app/lib/formSchemas'
import { validateSetName } from '@app/lib/setNames'
import * as z from 'zod/mini'

export type SetFormValues = { name: string; notes: string; pasteText: string }

export function createSetFormSchema(
  usedNameKeys: ReadonlySet<string>,
): z.ZodMiniType<SetFormValues, SetFormValues> {
  return z.object({
    name: createTextSchema(name => validateSetName(name, usedNameKeys)),
    notes: createMaxLengthSchema(MAX_NOTE_LENGTH),
    pasteText: createTextSchema(validatePasteLength),
  })
}
