import { Button } from '@app/components/Button'
import { CardGroup } from '@app/components/Card'
import { ListRow } from '@app/components/ListRow'
import { PostRow } from '@app/components/PostRow'
import { SectionHeader } from '@app/components/SectionHeader'
import type { Clock } from '@app/hooks/useClock'
import { formatDateTime } from '@app/lib/dateFormat'
import type { PostLog } from '@app/lib/models'
import { formatNumber } from '@app/lib/text'
import type { StackProps } from '@app/navigation/routes'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

/** `posts` is newest first. */
type Props = { setId: string; posts: PostLog[]; clock: Clock }

const SHOWN_POST_COUNT = 3

export function RecentUses({ setId, posts, clock }: Props): ReactElement {
  const navigation = useNavigation<StackProps<'SetDetail'>['navigation']>()
  const openHistory = (): void =>
    navigation.popTo('MainTabs', { screen: 'History', params: { view: 'posts', setId } })
  return (
    <>
      <SectionHeader
        title="Recent uses"
        action={
          posts.length > SHOWN_POST_COUNT && (
            <Button
              isSmall
              mode="text"
              label={`See all ${formatNumber(posts.length)}`}
              onPress={openHistory}
            />
          )
        }
      />
      <CardGroup>
        {posts.length === 0 && (
          <ListRow title="Not used yet" subtitle="Tap Log use after you post with it." />
        )}
        {posts.slice(0, SHOWN_POST_COUNT).map(post => (
          <PostRow
            key={post.id}
            post={post}
            title={formatDateTime(post.postedAt, clock)}
            isFuture={post.postedAt > clock.now}
          />
        ))}
      </CardGroup>
    </>
  )
}
