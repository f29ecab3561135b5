export const SCREEN_PADDING = 16
export const CARD_PADDING = 16
export const CARD_GAP = 12
export const CARD_RADIUS = 12
export const CHIP_RADIUS = 9
export const CHIP_GAP = 8
export const MIN_ROW_HEIGHT = 56
export const BUTTON_HEIGHT = 48
export const MIN_TOUCH_SIZE = 44
export const MAX_CONTENT_WIDTH = 640
export const MAX_TEXT_SCALE = 1.5

/** Height of the tab bar and of a screen's bottom bar, without the safe area. */
export const BOTTOM_BAR_HEIGHT = 68
