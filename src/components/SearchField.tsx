import { MAX_TEXT_SCALE, MIN_TOUCH_SIZE } from '@app/constants/layout'
import { useColors } from '@app/hooks/useColors'
import { REGULAR_FONT } from '@app/theme'
import type { ReactElement } from 'react'
import { StyleSheet, TextInput } from 'react-native'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Row } from './Stack'
import { TAG_INPUT_PROPS } from './TextField'

type Props = { label: string; value: string; onChange: (value: string) => void }

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const colors = useColors()
  return (
    <Row style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="magnify" />
      <TextInput
        {...TAG_INPUT_PROPS}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear the search" onPress={() => onChange('')} />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  field: { borderRadius: 24, paddingLeft: 14, paddingRight: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontFamily: REGULAR_FONT,
    fontSize: 16,
  },
})
