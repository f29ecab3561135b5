import { CardGroup } from '@app/components/Card'
import { IconBadge } from '@app/components/IconBadge'
import { ListRow } from '@app/components/ListRow'
import { TabScreen } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { SectionHeader } from '@app/components/SectionHeader'
import { ICONS, type IconName } from '@app/constants/icons'
import type { TabProps } from '@app/navigation/routes'
import type { ReactElement } from 'react'

type ToolRowProps = { icon: IconName; title: string; subtitle: string; onPress: () => void }

function ToolRow({ icon, ...props }: ToolRowProps): ReactElement {
  return <ListRow leading={<IconBadge icon={icon} />} titleVariant="title" {...props} />
}

/** The menu of tools, grouped by what they work on. */
export function ToolsScreen({ navigation }: TabProps<'Tools'>): ReactElement {
  return (
    <TabScreen title="Tools">
      <ScrollContent>
        <SectionHeader title="One set" />
        <CardGroup>
          <ToolRow
            icon={ICONS.audit}
            title="Audit"
            subtitle="Cautions, reuse and overlap"
            onPress={() => navigation.navigate('Audit', {})}
          />
        </CardGroup>
        <SectionHeader title="Several sets" />
        <CardGroup>
          <ToolRow
            icon={ICONS.quickPick}
            title="Quick Pick"
            subtitle="A few tags for one post"
            onPress={() => navigation.navigate('QuickPick', { setIds: [] })}
          />
          <ToolRow
            icon={ICONS.compare}
            title="Compare"
            subtitle="What two sets share"
            onPress={() => navigation.navigate('Compare', {})}
          />
          <ToolRow
            icon={ICONS.blend}
            title="Blend"
            subtitle="Join 2 to 5 sets without repeats"
            onPress={() => navigation.navigate('Blend', { setIds: [] })}
          />
          <ToolRow
            icon={ICONS.scan}
            title="Redundancy scan"
            subtitle="Find sets that repeat each other"
            onPress={() => navigation.navigate('RedundancyScan')}
          />
        </CardGroup>
        <SectionHeader title="Any text" />
        <CardGroup>
          <ToolRow
            icon="text-search"
            title="Tag check"
            subtitle="Count the tags in a caption"
            onPress={() => navigation.navigate('TagCheck')}
          />
        </CardGroup>
      </ScrollContent>
    </TabScreen>
  )
}
