import { CHIP_GAP } from '@app/constants/layout'
import { useTagSpeller } from '@app/hooks/useTagSpeller'
import type { SpelledTags } from '@app/lib/models'
import { memo, type ReactElement } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { Row } from './Stack'
import { TagChip, type ChipTone } from './TagChip'

/** Wraps chips that have no touch area. */
export function ChipWrap({ style, ...props }: ViewProps): ReactElement {
  return <Row wraps gap={CHIP_GAP} style={[styles.wrap, style]} {...props} />
}

export const TagChips = memo(function TagChips({
  tags,
  spellings,
  tone,
}: SpelledTags & { tone?: ChipTone }): ReactElement {
  const spellTag = useTagSpeller()
  return (
    <ChipWrap>
      {tags.map(tag => (
        <TagChip key={tag} label={spellTag(tag, spellings)} tone={tone} />
      ))}
    </ChipWrap>
  )
})

const styles = StyleSheet.create({ wrap: { rowGap: CHIP_GAP } })
