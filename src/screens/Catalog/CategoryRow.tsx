import { AppText } from '@app/components/AppText'
import { Icon } from '@app/components/Icon'
import { IconBadge } from '@app/components/IconBadge'
import { ListRow } from '@app/components/ListRow'
import { Column, Row } from '@app/components/Stack'
import { TagChipButton } from '@app/components/TagChip'
import { TagChips } from '@app/components/TagChips'
import type { IconName } from '@app/constants/icons'
import { CARD_PADDING, CHIP_GAP } from '@app/constants/layout'
import type { CatalogCategory } from '@app/lib/models'
import { formatCount } from '@app/lib/text'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

type Props = {
  category: CatalogCategory & { icon: string }
  isExpanded: boolean
  /** The tags of the set being added to. */
  targetTags: readonly string[]
  onToggle: () => void
  onTagPress: (tag: string) => void
}

export function CategoryRow({
  category,
  isExpanded,
  targetTags,
  onToggle,
  onTagPress,
}: Props): ReactElement {
  const { name, icon, tags, cautionTags } = category
  const renderChip = (tag: string): ReactElement => {
    const isAdded = targetTags.includes(tag)
    return (
      <TagChipButton
        key={tag}
        role="checkbox"
        aria-checked={isAdded}
        label={tag}
        tone={isAdded ? 'tonal' : 'outlined'}
        icon={isAdded ? 'check' : 'plus'}
        onPress={() => onTagPress(tag)}
      />
    )
  }
  return (
    <>
      <ListRow
        aria-label={`${name}, ${formatCount(tags.length, 'tag')}`}
        aria-expanded={isExpanded}
        leading={<IconBadge icon={icon as IconName} />}
        title={name}
        titleVariant="title"
        trailing={
          <Row gap={10}>
            {tags.length > 0 && <AppText variant="secondary">{tags.length}</AppText>}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
          </Row>
        }
        onPress={onToggle}
      />
      {isExpanded && (
        <Column gap={8} style={styles.tags}>
          <Row wraps gap={CHIP_GAP}>
            {tags.map(renderChip)}
          </Row>
          {cautionTags.length > 0 && (
            <>
              <AppText variant="secondary">
                Use with caution: these read as engagement bait, so they can’t be added here.
              </AppText>
              <TagChips tone="caution" tags={cautionTags} />
            </>
          )}
        </Column>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  tags: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
})
