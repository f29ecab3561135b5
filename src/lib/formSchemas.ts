import * as z from 'zod/mini'
import { countCodePoints, formatNumber } from './text'

/** Returns a string schema that fails with the message that `validate` returns. */
export function createTextSchema(
  validate: (text: string) => string | null,
): z.ZodMiniString<string> {
  return z.string().check(context => {
    const message = validate(context.value)
    if (message) context.issues.push({ code: 'custom', message, input: context.value })
  })
}

export function createMaxLengthSchema(maxLength: number): z.ZodMiniString<string> {
  return createTextSchema(text => {
    const length = countCodePoints(text.trim())
    if (length <= maxLength) return null
    return `Use up to ${formatNumber(maxLength)} characters. This has ${formatNumber(length)}.`
  })
}
