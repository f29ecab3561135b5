import type { IconName } from '@app/constants/icons'
import { useIsCompact } from '@app/hooks/useIsCompact'
import { OUTCOME_FIELDS, type OutcomeField, type PostLog } from '@app/lib/models'
import { OUTCOME_LABELS } from '@app/lib/outcomes'
import { formatCount, formatNumber } from '@app/lib/text'
import { useNavigation } from '@react-navigation/native'
import { memo, type ComponentProps, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { ListRow } from './ListRow'
import { Column, Row } from './Stack'
import { TagChip } from './TagChip'

type Props = Pick<ComponentProps<typeof ListRow>, 'title' | 'titleVariant' | 'titleColor'> & {
  post: PostLog
  /** Starts the subtitle, unless the title already has the time. */
  time?: string
  isFuture: boolean
}

const OUTCOME_ICONS: Record<OutcomeField, IconName> = {
  likes: 'heart-outline',
  comments: 'comment-outline',
  saves: 'bookmark-outline',
  reach: 'eye-outline',
}
const SHOWN_OUTCOME_COUNT = 2

/** A logged post with its first outcomes. It opens the post for editing. */
export const PostRow = memo(function PostRow({
  post,
  time,
  isFuture,
  ...titleProps
}: Props): ReactElement {
  const navigation = useNavigation()
  const isCompact = useIsCompact()
  const details = [
    isFuture && 'Future date',
    time,
    post.platform,
    formatCount(post.tags.length, 'tag'),
  ].filter(Boolean)
  const outcomes = OUTCOME_FIELDS.flatMap(field => {
    const value = post[field]
    return value === null ? [] : { field, text: formatNumber(value) }
  })
  const spokenOutcomes = outcomes.map(({ field, text }) => `${OUTCOME_LABELS[field]} ${text}`)

  const outcomeSummary = (
    <Column gap={2} style={styles.outcomes}>
      {outcomes.slice(0, SHOWN_OUTCOME_COUNT).map(({ field, text }) => (
        <Row key={field} gap={4}>
          <AppText variant="secondary">{text}</AppText>
          <Icon name={OUTCOME_ICONS[field]} size={16} />
        </Row>
      ))}
    </Column>
  )
  const addOutcomesChip = isCompact ? (
    <TagChip icon="plus" label="Add" />
  ) : (
    <TagChip label="Add outcomes" />
  )
  return (
    <ListRow
      {...titleProps}
      aria-label={[titleProps.title, ...details, spokenOutcomes.join(', ') || 'Add outcomes'].join(
        ', ',
      )}
      subtitle={details.join(' · ')}
      trailing={outcomes.length > 0 ? outcomeSummary : addOutcomesChip}
      onPress={() => navigation.navigate('LogPost', { postId: post.id })}
    />
  )
})

const styles = StyleSheet.create({ outcomes: { alignItems: 'flex-end' } })
