import catalog from '@app/assets/catalog.json'
import { AppText } from '@app/components/AppText'
import { Card, CardGroup } from '@app/components/Card'
import { IconBadge } from '@app/components/IconBadge'
import { ListRow } from '@app/components/ListRow'
import { Notice } from '@app/components/Notice'
import { Column } from '@app/components/Stack'
import { TagChips } from '@app/components/TagChips'
import { MAX_TAG_LENGTH } from '@app/constants/limits'
import { ADVISORY_MESSAGE } from '@app/constants/messages'
import { CAUTION_TAG_COUNT, findCautions } from '@app/lib/audit'
import type { TagSet } from '@app/lib/models'
import type { ReactElement } from 'react'

const CAUTION_TAGS = new Set(catalog.flatMap(category => category.cautionTags))

export function CautionsCard({ set }: { set: TagSet }): ReactElement {
  const { hasManyTags, longTags, digitOnlyTags, flaggedTags } = findCautions(set.tags, CAUTION_TAGS)
  const groups = [
    { label: 'Flagged in the catalog as engagement bait', tags: flaggedTags },
    { label: `Over ${MAX_TAG_LENGTH} characters`, tags: longTags },
    { label: 'Only digits', tags: digitOnlyTags },
  ].filter(group => group.tags.length > 0)

  if (!hasManyTags && groups.length === 0) {
    return (
      <CardGroup>
        <ListRow
          leading={<IconBadge icon="check" />}
          title="No cautions"
          subtitle={ADVISORY_MESSAGE}
        />
      </CardGroup>
    )
  }
  return (
    <Card>
      {hasManyTags && (
        <Notice
          tone="warning"
          title={`More than ${CAUTION_TAG_COUNT} tags`}
          message={`This set has ${set.tags.length}.`}
        />
      )}
      {groups.map(({ label, tags }) => (
        <Column key={label} gap={8}>
          <AppText>{label}</AppText>
          <TagChips tone="caution" tags={tags} spellings={set.spellings} />
        </Column>
      ))}
      <AppText variant="secondary">{ADVISORY_MESSAGE}</AppText>
    </Card>
  )
}
