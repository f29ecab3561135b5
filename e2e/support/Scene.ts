import type { Preview } from './Preview'

/** A screen, sheet or state of the app, and how to reach it from the Library. */
export type Scene = {
  name: string
  /** The preview's query string. */
  query: string
  reach?: (preview: Preview) => Promise<unknown>
}

export const SAMPLE = 'data=sample'
export const EXTREME = 'data=extreme'
export const LIMITS = 'data=limits'
export const EMPTY = ''
