import { HISTORY_SCENES } from './history'
import { LIBRARY_SCENES } from './library'
import { POSTING_SCENES } from './posting'
import { SETTINGS_SCENES } from './settings'
import { TOOL_SCENES } from './tools'

export const SCENES = [
  ...LIBRARY_SCENES,
  ...POSTING_SCENES,
  ...HISTORY_SCENES,
  ...TOOL_SCENES,
  ...SETTINGS_SCENES,
]

/** Long enough for a sheet to open and a list to lay out. */
export const SETTLE_TIME_MS = 700
