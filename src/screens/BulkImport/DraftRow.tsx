import { AppText } from '@app/components/AppText'
import { IconButton } from '@app/components/IconButton'
import { InvalidTokenList } from '@app/components/InvalidTokenList'
import { Column, Row } from '@app/components/Stack'
import { useTagSpeller } from '@app/hooks/useTagSpeller'
import type { SetDraft } from '@app/lib/setDrafts'
import { formatCount } from '@app/lib/text'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

type Props = { draft: SetDraft; onToggle: () => void; onRename: () => void }

const PREVIEW_TAG_COUNT = 12

export function DraftRow({ draft, onToggle, onRename }: Props): ReactElement {
  const { name, tags, spellings, isIncluded, nameNotice, notices, invalidTokens } = draft
  const spellTag = useTagSpeller()
  const preview = tags
    .slice(0, PREVIEW_TAG_COUNT)
    .map(tag => spellTag(tag, spellings))
    .join(' ')
  return (
    <Row gap={0} style={styles.row}>
      <IconButton
        role="checkbox"
        aria-checked={isIncluded}
        label={`Bring in ${name}`}
        icon={isIncluded ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isIncluded ? 'primary' : undefined}
        onPress={onToggle}
      />
      <Column isFlexible gap={2} style={styles.text}>
        <AppText variant="title" color={isIncluded ? 'primary' : 'onSurfaceVariant'}>
          {name}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {isIncluded ? formatCount(tags.length, 'tag') : 'Skipped'} · {preview}
        </AppText>
        {[nameNotice, ...notices].filter(Boolean).map(notice => (
          <AppText key={notice} variant="secondary" color="onWarningContainer">
            {notice}
          </AppText>
        ))}
        {isIncluded && invalidTokens.length > 0 && (
          <Column gap={6} style={styles.invalidTokens}>
            <AppText variant="overline">Left out</AppText>
            <InvalidTokenList key={name} invalidTokens={invalidTokens} />
          </Column>
        )}
      </Column>
      <IconButton icon="pencil-outline" label={`Rename ${name}`} onPress={onRename} />
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: 4, paddingTop: 2 },
  text: { paddingTop: 9, paddingBottom: 12 },
  invalidTokens: { marginTop: 6 },
})
