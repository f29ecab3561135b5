import { AppText } from '@app/components/AppText'
import { Card } from '@app/components/Card'
import { Icon } from '@app/components/Icon'
import { Touchable } from '@app/components/Touchable'
import { ICONS } from '@app/constants/icons'
import { useIsCompact } from '@app/hooks/useIsCompact'
import { useSetActions } from '@app/hooks/useSetActions'
import type { TagSet } from '@app/lib/models'
import { attachSpellings } from '@app/lib/spellings'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

export function SetToolbar({ set }: { set: TagSet }): ReactElement {
  const navigation = useNavigation()
  const { duplicate } = useSetActions()
  const isCompact = useIsCompact()
  const setId = set.id
  const tools = [
    {
      label: 'Log use',
      icon: ICONS.logPost,
      onPress: () =>
        navigation.navigate('LogPost', { draft: { setId, ...attachSpellings(set.tags, [set]) } }),
    },
    {
      label: 'Quick Pick',
      icon: ICONS.quickPick,
      onPress: () => navigation.navigate('QuickPick', { setIds: [setId] }),
    },
    { label: 'Audit', icon: ICONS.audit, onPress: () => navigation.navigate('Audit', { setId }) },
    {
      label: 'Compare with…',
      icon: ICONS.compare,
      onPress: () => navigation.navigate('Compare', { firstSetId: setId }),
    },
    { label: 'Duplicate', icon: ICONS.duplicate, onPress: () => duplicate(set) },
  ]
  return (
    <Card style={styles.toolbar}>
      {tools.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.tool, isCompact && styles.compactTool]}
        >
          <Icon name={icon} color="primary" />
          <AppText variant="caption" color="onSurface" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 4 },
  tool: { flexGrow: 1, alignItems: 'center', gap: 4, paddingVertical: 10, paddingHorizontal: 2 },
  compactTool: { flexBasis: '33%' },
  label: { textAlign: 'center' },
})
