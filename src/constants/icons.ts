import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap

/** The icons of the actions and tools that appear on several screens. */
export const ICONS = {
  alwaysKeep: 'lock-outline',
  audit: 'clipboard-check-outline',
  blend: 'set-all',
  bulkImport: 'note-text-outline',
  compare: 'compare-horizontal',
  copy: 'content-copy',
  delete: 'trash-can-outline',
  duplicate: 'content-duplicate',
  echoCut: 'content-cut',
  export: 'export-variant',
  logPost: 'playlist-plus',
  quickPick: 'gesture-tap',
  scan: 'radar',
} as const satisfies Record<string, IconName>
