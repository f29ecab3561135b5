import { FilterChip, FilterChipRow } from '@app/components/FilterChip'
import { SetPicker } from '@app/components/SetPicker'
import { NO_SET_LABEL } from '@app/constants/messages'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useActionSheet } from '@app/hooks/useActionSheet'
import { useSet } from '@app/hooks/useSets'
import type { PostFilter } from '@app/lib/postFilter'
import { selectPlatforms } from '@app/modules/selectors'
import { useState, type ReactElement } from 'react'

type Props = { filter: PostFilter; onChange: (filter: PostFilter) => void }

const ALL_SETS_LABEL = 'All sets'
const ALL_PLATFORMS_LABEL = 'All platforms'
/** The sheet is not virtualized, so it lists the most recently used labels. */
const MAX_PLATFORM_OPTION_COUNT = 100

export function PostFilterChips({ filter, onChange }: Props): ReactElement {
  const showActionSheet = useActionSheet()
  const platforms = useAppSelector(selectPlatforms)
  const set = useSet(filter.setId)
  const [isPickingSet, setIsPickingSet] = useState(false)
  const setLabel = set?.name ?? (filter.setId === null ? NO_SET_LABEL : ALL_SETS_LABEL)
  const platformLabel = filter.platform ?? ALL_PLATFORMS_LABEL

  const showPlatforms = (): void =>
    showActionSheet({
      title: 'Platform',
      options: [undefined, ...platforms.slice(0, MAX_PLATFORM_OPTION_COUNT)].map(platform => ({
        label: platform ?? ALL_PLATFORMS_LABEL,
        isSelected: platform === filter.platform,
        onPress: () => onChange({ ...filter, platform }),
      })),
    })
  const otherSetOptions = [
    { label: ALL_SETS_LABEL, setId: undefined },
    { label: NO_SET_LABEL, setId: null },
  ].map(({ label, setId }) => ({
    label,
    isSelected: filter.setId === setId,
    onSelect: () => onChange({ ...filter, setId }),
  }))
  return (
    <>
      <FilterChipRow>
        <FilterChip
          role="button"
          label={setLabel}
          aria-label={`Filter by set: ${setLabel}`}
          isSelected={filter.setId !== undefined}
          onPress={() => setIsPickingSet(true)}
        />
        <FilterChip
          role="button"
          label={platformLabel}
          aria-label={`Filter by platform: ${platformLabel}`}
          isSelected={filter.platform !== undefined}
          onPress={showPlatforms}
        />
        <FilterChip
          role="checkbox"
          label="No outcomes"
          isSelected={filter.withoutOutcomes ?? false}
          onPress={() => onChange({ ...filter, withoutOutcomes: !filter.withoutOutcomes })}
        />
      </FilterChipRow>
      {isPickingSet && (
        <SetPicker
          selectedSetId={filter.setId}
          otherOptions={otherSetOptions}
          onSelect={setId => onChange({ ...filter, setId })}
          onClose={() => setIsPickingSet(false)}
        />
      )}
    </>
  )
}
