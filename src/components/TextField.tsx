import { MAX_TEXT_SCALE, MIN_ROW_HEIGHT } from '@app/constants/layout'
import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { useColors } from '@app/hooks/useColors'
import { REGULAR_FONT, TEXT_STYLES } from '@app/theme'
import { useState, type ComponentProps, type ReactElement } from 'react'
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native'
import { AppText } from './AppText'
import { Column } from './Stack'

export type TextFieldProps = ComponentProps<typeof TextInput> & {
  label: string
  errorMessage?: string | null
  /** The lines that a multiline field shows when empty. */
  lineCount?: number
}

/** For fields that hold tags, which the keyboard must not correct or capitalize. */
export const TAG_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const

const PADDING = 12
const LABEL_TOP = 7
const MAX_HEIGHT = 220

export function TextField({
  label,
  errorMessage,
  lineCount,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors()
  const textScale = Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE)
  const [isFocused, setIsFocused] = useState(false)
  useAnnouncement(errorMessage)

  const accentColor = errorMessage ? 'error' : isFocused ? 'primary' : undefined
  const isVacant = !isFocused && !props.value && !props.placeholder
  const labelHeight = LABEL_TOP + TEXT_STYLES.caption.lineHeight * textScale
  const minHeight =
    labelHeight + (lineCount ?? 1) * TEXT_STYLES.body.lineHeight * textScale + PADDING
  return (
    <Column gap={4}>
      <View style={[styles.frame, { borderColor: colors[accentColor ?? 'outline'] }]}>
        <TextInput
          aria-label={label}
          multiline={lineCount !== undefined}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          onFocus={event => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={event => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[
            styles.input,
            lineCount !== undefined && styles.multiline,
            { color: colors.onSurface, minHeight, paddingTop: labelHeight + 1 },
          ]}
          {...props}
        />
        {/* The label lies over the input, so that the whole frame focuses it. */}
        <View
          aria-hidden
          style={[
            styles.label,
            isVacant ? styles.vacantLabel : { backgroundColor: colors.surface },
          ]}
        >
          <AppText
            variant={isVacant ? 'body' : 'caption'}
            color={accentColor ?? 'onSurfaceVariant'}
            numberOfLines={1}
          >
            {label}
          </AppText>
        </View>
      </View>
      {errorMessage ? (
        <AppText variant="secondary" color="error">
          {errorMessage}
        </AppText>
      ) : null}
    </Column>
  )
}

const styles = StyleSheet.create({
  frame: { minHeight: MIN_ROW_HEIGHT, borderWidth: 1, borderRadius: 10, overflow: 'hidden' },
  input: {
    fontFamily: REGULAR_FONT,
    fontSize: 16,
    paddingHorizontal: PADDING,
    paddingBottom: 8,
    maxHeight: MAX_HEIGHT,
  },
  vacantLabel: { top: 9 },
  multiline: { textAlignVertical: 'top', lineHeight: TEXT_STYLES.body.lineHeight },
  label: {
    position: 'absolute',
    top: 0,
    left: PADDING,
    right: PADDING,
    paddingTop: LABEL_TOP,
    pointerEvents: 'none',
  },
})
