import { AppText } from '@app/components/AppText'
import { Icon } from '@app/components/Icon'
import { IconButton } from '@app/components/IconButton'
import { Column, Row } from '@app/components/Stack'
import { Touchable } from '@app/components/Touchable'
import { ICONS } from '@app/constants/icons'
import { CARD_PADDING, MIN_TOUCH_SIZE } from '@app/constants/layout'
import { useActionSheet } from '@app/hooks/useActionSheet'
import { useCopyTags } from '@app/hooks/useCopyTags'
import { useIsCompact } from '@app/hooks/useIsCompact'
import { useSetActions } from '@app/hooks/useSetActions'
import { useTagSpeller } from '@app/hooks/useTagSpeller'
import { formatLastUse } from '@app/lib/dateFormat'
import type { LibraryMatch } from '@app/lib/librarySearch'
import { formatCount } from '@app/lib/text'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

type Props = LibraryMatch & { lastUsedAt?: string; today: string }

const PREVIEW_TAG_COUNT = 8

export const LibraryRow = memo(function LibraryRow({
  set,
  matchingTag,
  lastUsedAt,
  today,
}: Props): ReactElement {
  const navigation = useNavigation()
  const showActionSheet = useActionSheet()
  const { toggleFlag, duplicate, confirmDelete } = useSetActions()
  const { copyWithToast } = useCopyTags()
  const spellTag = useTagSpeller()
  const isCompact = useIsCompact()

  const showMenu = (): void =>
    showActionSheet({
      title: set.name,
      options: [
        {
          label: set.pinned ? 'Unpin' : 'Pin',
          icon: 'pin-outline',
          onPress: () => toggleFlag(set, 'pinned'),
        },
        {
          label: set.favorite ? 'Remove from favorites' : 'Favorite',
          icon: 'star-outline',
          onPress: () => toggleFlag(set, 'favorite'),
        },
        { label: 'Duplicate', icon: ICONS.duplicate, onPress: () => duplicate(set) },
        {
          label: 'Delete',
          icon: ICONS.delete,
          isDestructive: true,
          onPress: () => confirmDelete(set),
        },
      ],
    })

  const details = [formatCount(set.tags.length, 'tag'), formatLastUse(lastUsedAt, today)]
  const spokenParts = [
    set.name,
    set.pinned && 'pinned',
    set.favorite && 'favorite',
    matchingTag,
    ...details,
  ]
  const previewTags = set.tags.slice(0, PREVIEW_TAG_COUNT).filter(tag => tag !== matchingTag)
  const hasTags = set.tags.length > 0
  return (
    <Row gap={2}>
      <Touchable
        aria-label={spokenParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('SetDetail', { setId: set.id })}
        onLongPress={showMenu}
        style={styles.summary}
      >
        <Row gap={3} style={isCompact && styles.fullWidthName}>
          <AppText variant="title" color="primary" numberOfLines={1} style={styles.name}>
            {set.name}
          </AppText>
          {set.pinned && <Icon name="pin" size={16} />}
          {set.favorite && <Icon name="star" size={17} color="favorite" />}
        </Row>
        <Column gap={1} style={isCompact && styles.besideActions}>
          {(isCompact ? matchingTag : hasTags) && (
            <AppText variant="secondary" color="onSurface" numberOfLines={1}>
              {matchingTag && (
                <AppText variant="smallLabel" color="primary">
                  {spellTag(matchingTag, set.spellings)}{' '}
                </AppText>
              )}
              {previewTags.map(tag => spellTag(tag, set.spellings)).join(' ')}
            </AppText>
          )}
          <AppText variant="secondary">{details.join(isCompact ? '\n' : ' · ')}</AppText>
        </Column>
      </Touchable>
      <Row gap={2} style={isCompact && styles.lowerActions}>
        <IconButton
          isTonal
          icon={ICONS.copy}
          label={`Copy ${set.name}`}
          disabled={!hasTags}
          onPress={() => void copyWithToast(set, set.id)}
        />
        <IconButton
          isTonal
          icon={ICONS.echoCut}
          label={`Echo Cut ${set.name}`}
          onPress={() => navigation.navigate('EchoCut', { setId: set.id })}
        />
        <IconButton
          icon="dots-vertical"
          label={`More actions for ${set.name}`}
          onPress={showMenu}
          style={styles.menuButton}
        />
      </Row>
    </Row>
  )
})

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 1, paddingLeft: CARD_PADDING, paddingRight: 4, paddingVertical: 10 },
  name: { flexShrink: 1, marginRight: 2 },
  // In a compact row the name takes the full width, and the actions sit below it.
  fullWidthName: { paddingRight: 8 },
  lowerActions: { position: 'absolute', right: 0, bottom: 8 },
  besideActions: { minHeight: MIN_TOUCH_SIZE - 4, marginRight: 3 * MIN_TOUCH_SIZE },
  menuButton: { marginLeft: -4 },
})
