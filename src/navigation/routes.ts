import type { SpelledTags } from '@app/lib/models'
import type { PostContent } from '@app/lib/postForm'
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type HistoryView = 'posts' | 'sets' | 'tags'

export type TabRoutes = {
  Library: undefined
  /** `setId` null filters for the posts without a set. */
  History: { view?: HistoryView; setId?: string | null } | undefined
  Planner: undefined
  Tools: undefined
  Catalog: undefined
}

export type StackRoutes = {
  MainTabs: NavigatorScreenParams<TabRoutes> | undefined
  /** `setId` edits a set. `draft` prefills a new one. */
  SetEditor: { setId?: string; draft?: SpelledTags & { name: string } } | undefined
  SetDetail: { setId: string }
  EchoCut: { setId: string }
  QuickPick: { setIds: string[] }
  /** `postId` edits a post. `draft` prefills a new one, from the latest copy if `logsPendingCopy`. */
  LogPost: { postId?: string; draft?: Partial<PostContent>; logsPendingCopy?: boolean } | undefined
  TagDetail: { tag: string }
  PlanDay: { date: string }
  Audit: { setId?: string }
  Compare: { firstSetId?: string; secondSetId?: string }
  Blend: { setIds: string[] }
  RedundancyScan: undefined
  TagCheck: undefined
  Settings: undefined
  AlwaysKeep: undefined
  BackupImport: undefined
  BulkImport: undefined
}

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>

// Types `useNavigation()` everywhere, without an import of this layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
