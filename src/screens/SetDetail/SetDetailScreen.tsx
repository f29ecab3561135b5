import { AppText } from '@app/components/AppText'
import { BottomBar } from '@app/components/BottomBar'
import { Button } from '@app/components/Button'
import { Card } from '@app/components/Card'
import { IconButton } from '@app/components/IconButton'
import { MissingSetScreen } from '@app/components/MissingSetScreen'
import { Screen } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { SectionHeader } from '@app/components/SectionHeader'
import { Column, Row } from '@app/components/Stack'
import { TagChips } from '@app/components/TagChips'
import { ICONS } from '@app/constants/icons'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useClock } from '@app/hooks/useClock'
import { useCopyTags } from '@app/hooks/useCopyTags'
import { useSetActions } from '@app/hooks/useSetActions'
import { useSet } from '@app/hooks/useSets'
import { formatLastUse } from '@app/lib/dateFormat'
import { sortNewestFirst } from '@app/lib/postOrder'
import { formatCount } from '@app/lib/text'
import { getLastPostedAt } from '@app/lib/usage'
import { selectPosts } from '@app/modules/selectors'
import type { StackProps } from '@app/navigation/routes'
import { useMemo, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { RecentUses } from './RecentUses'
import { SetToolbar } from './SetToolbar'

/** The header has room for about this many characters of a name. */
const MAX_HEADER_NAME_LENGTH = 16

/** One set: its tags, notes and recent uses, and everything that can be done with it. */
export function SetDetailScreen({ navigation, route }: StackProps<'SetDetail'>): ReactElement {
  const { setId } = route.params
  const set = useSet(setId)
  const allPosts = useAppSelector(selectPosts)
  const posts = useMemo(
    () => sortNewestFirst(allPosts.filter(post => post.setId === setId)),
    [allPosts, setId],
  )
  const clock = useClock()
  const { toggleFlag, confirmDelete } = useSetActions()
  const { copyWithToast } = useCopyTags()
  if (!set) return <MissingSetScreen />

  const hasTags = set.tags.length > 0
  return (
    <Screen
      title={set.name}
      endAction={
        <IconButton
          icon="pencil-outline"
          color="onHeader"
          label="Edit"
          onPress={() => navigation.navigate('SetEditor', { setId })}
        />
      }
    >
      <ScrollContent>
        <Card style={styles.tagCard}>
          <Row gap={0} style={styles.summary}>
            <Column isFlexible style={styles.summaryText}>
              {set.name.length > MAX_HEADER_NAME_LENGTH && (
                <AppText variant="title" color="primary">
                  {set.name}
                </AppText>
              )}
              <AppText variant="secondary">
                {formatCount(set.tags.length, 'tag')} ·{' '}
                {formatLastUse(getLastPostedAt(posts, clock.now), clock.today)}
              </AppText>
            </Column>
            <IconButton
              role="switch"
              aria-checked={set.pinned}
              label="Pin"
              icon={set.pinned ? 'pin' : 'pin-outline'}
              color={set.pinned ? 'primary' : undefined}
              onPress={() => toggleFlag(set, 'pinned')}
            />
            <IconButton
              role="switch"
              aria-checked={set.favorite}
              label="Favorite"
              icon={set.favorite ? 'star' : 'star-outline'}
              color={set.favorite ? 'favorite' : undefined}
              onPress={() => toggleFlag(set, 'favorite')}
            />
          </Row>
          {hasTags ? (
            <TagChips tags={set.tags} spellings={set.spellings} />
          ) : (
            <AppText color="onSurfaceVariant">No tags yet. Tap the pencil to add some.</AppText>
          )}
        </Card>
        <SetToolbar set={set} />
        {set.notes !== '' && (
          <>
            <SectionHeader title="Notes" />
            <Card>
              <AppText selectable>{set.notes}</AppText>
            </Card>
          </>
        )}
        <RecentUses setId={setId} posts={posts} clock={clock} />
        <Button
          mode="destructiveText"
          icon={ICONS.delete}
          label="Delete"
          onPress={() => confirmDelete(set, navigation.goBack)}
        />
      </ScrollContent>
      <BottomBar>
        <Button
          mode="tonal"
          icon={ICONS.copy}
          label="Copy"
          disabled={!hasTags}
          onPress={() => void copyWithToast(set, setId)}
        />
        <Button
          icon={ICONS.echoCut}
          label="Echo Cut"
          onPress={() => navigation.navigate('EchoCut', { setId })}
        />
      </BottomBar>
    </Screen>
  )
}

const styles = StyleSheet.create({
  tagCard: { gap: 2, paddingTop: 2 },
  summary: { marginRight: -8 },
  summaryText: { paddingVertical: 10 },
})
