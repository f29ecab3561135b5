import type { Spellings } from '@app/lib/models'
import { spellTag } from '@app/lib/spellings'
import { useAppSelector } from './storeHooks'

export type TagSpeller = (tag: string, spellings?: Spellings) => string

const keepLowercase: TagSpeller = tag => tag

/** Returns the function that gives a tag's displayed form under the capitals setting. */
export function useTagSpeller(): TagSpeller {
  return useAppSelector(state => state.settings.showCapitals) ? spellTag : keepLowercase
}
