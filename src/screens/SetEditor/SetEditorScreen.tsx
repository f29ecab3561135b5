import { AppText } from '@app/components/AppText'
import { Button } from '@app/components/Button'
import { Card } from '@app/components/Card'
import { FormField } from '@app/components/FormField'
import { FormScreen } from '@app/components/Screen'
import { FormScrollView } from '@app/components/ScrollContent'
import { SectionHeader } from '@app/components/SectionHeader'
import { Column } from '@app/components/Stack'
import { ICONS } from '@app/constants/icons'
import { CARD_GAP } from '@app/constants/layout'
import { SET_LIMIT_MESSAGE } from '@app/constants/messages'
import { useAppDispatch, useAppSelector } from '@app/hooks/storeHooks'
import { useDevice } from '@app/hooks/useDevice'
import { useFormExit } from '@app/hooks/useFormExit'
import { useScrollPadding } from '@app/hooks/useScrollPadding'
import { useSet } from '@app/hooks/useSets'
import { useTagSpeller } from '@app/hooks/useTagSpeller'
import { useToast } from '@app/hooks/useToast'
import { getNameKeys } from '@app/lib/setNames'
import { attachSpellings } from '@app/lib/spellings'
import { selectSets } from '@app/modules/selectors'
import { createSets, editSet, type SetContent } from '@app/modules/setThunks'
import type { StackProps } from '@app/navigation/routes'
import { zodResolver } from '@hookform/resolvers/zod'
import isEqual from 'lodash/isEqual'
import { useMemo, useRef, useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet, type FlatList, type ScrollViewProps } from 'react-native'
import ReorderableList from 'react-native-reorderable-list'
import { DRAG_DELAY_MS, EditableTagRow } from './EditableTagRow'
import { PasteCard } from './PasteCard'
import { createSetFormSchema, type SetFormValues } from './setForm'
import { useTagEditor } from './useTagEditor'

const renderScrollView = (props: ScrollViewProps): ReactElement => <FormScrollView {...props} />

/** Creates or edits a set: its name and notes, the paste box and the reorderable tags. */
export function SetEditorScreen({ navigation, route }: StackProps<'SetEditor'>): ReactElement {
  const dispatch = useAppDispatch()
  const device = useDevice()
  const showToast = useToast()
  const spellTag = useTagSpeller()
  const listRef = useRef<FlatList<string>>(null)
  const set = useSet(route.params?.setId)
  const source = set ?? route.params?.draft
  const sets = useAppSelector(selectSets)
  const schema = useMemo(
    () => createSetFormSchema(getNameKeys(sets.filter(other => other !== set))),
    [sets, set],
  )
  const { control, handleSubmit, setValue, formState } = useForm<SetFormValues>({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: { name: source?.name ?? '', notes: set?.notes ?? '', pasteText: '' },
  })
  const [initialContent] = useState(() =>
    attachSpellings(source?.tags ?? [], source ? [source] : []),
  )
  const editor = useTagEditor(initialContent, text =>
    setValue('pasteText', text, { shouldDirty: true }),
  )
  const { tags, spellings } = editor.content
  const exitForm = useFormExit(
    formState.isDirty || !isEqual(attachSpellings(tags, [editor.content]), initialContent),
  )

  const storeSet = (content: SetContent): boolean => {
    if (set) {
      dispatch(editSet(set.id, content))
      navigation.goBack()
    } else {
      const createdSet = dispatch(createSets([content]))?.[0]
      if (!createdSet) {
        showToast(SET_LIMIT_MESSAGE)
        return false
      }
      navigation.replace('SetDetail', { setId: createdSet.id })
    }
    device.playHaptic('success')
    return true
  }
  const scrollToFields = (): void => listRef.current?.scrollToOffset({ offset: 0 })
  const saveSet = ({ name, notes, pasteText }: SetFormValues): void => {
    const clean = pasteText.trim() ? editor.cleanText(pasteText) : null
    if (clean && clean.invalidTokens.length + clean.overflowTags.length > 0) return scrollToFields()
    exitForm(() => storeSet({ name, notes: notes.trim(), ...(clean?.result ?? editor.content) }))
  }

  const header = (
    <Column gap={CARD_GAP} style={styles.header}>
      <Card>
        <FormField control={control} name="name" label="Name" returnKeyType="done" />
        <FormField control={control} name="notes" label="Notes" lineCount={1} />
      </Card>
      <PasteCard control={control} editor={editor} />
      <SectionHeader title="Tags" detail={`${tags.length} · advisory only; platform limits vary`} />
    </Column>
  )
  const emptyState = (
    <Column gap={CARD_GAP}>
      <Card>
        <AppText color="onSurfaceVariant">No tags yet. Paste some above, then tap Clean.</AppText>
      </Card>
      {!source && (
        <Button
          mode="text"
          icon={ICONS.bulkImport}
          label="Bring in sets from notes"
          onPress={() => navigation.replace('BulkImport')}
        />
      )}
    </Column>
  )
  return (
    <FormScreen
      title={set ? 'Edit set' : 'New set'}
      onSave={() => void handleSubmit(saveSet, scrollToFields)()}
    >
      <ReorderableList
        ref={listRef}
        data={tags}
        keyExtractor={tag => tag}
        renderItem={({ item, index }) => (
          <EditableTagRow
            tag={item}
            label={spellTag(item, spellings)}
            index={index}
            isLast={index === tags.length - 1}
            onMove={editor.moveTag}
            onDelete={editor.deleteTag}
          />
        )}
        onReorder={({ from, to }) => editor.moveTag(from, to)}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        renderScrollComponent={renderScrollView}
        contentContainerStyle={useScrollPadding()}
        keyboardShouldPersistTaps="handled"
        // An earlier activation would take the iOS back swipe and the touches of the text fields.
        panActivateAfterLongPress={DRAG_DELAY_MS + 20}
        windowSize={3}
      />
    </FormScreen>
  )
}

const styles = StyleSheet.create({ header: { paddingBottom: CARD_GAP } })
