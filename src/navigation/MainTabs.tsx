import { CatalogScreen } from '@app/screens/Catalog/CatalogScreen'
import { LibraryScreen } from '@app/screens/Library/LibraryScreen'
import { PlannerScreen } from '@app/screens/Planner/PlannerScreen'
import { PostHistoryScreen } from '@app/screens/PostHistory/PostHistoryScreen'
import { ToolsScreen } from '@app/screens/Tools/ToolsScreen'
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { MainTabBar } from './MainTabBar'
import type { TabRoutes } from './routes'

const Tabs = createBottomTabNavigator<TabRoutes>()

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={props => <MainTabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="History" component={PostHistoryScreen} />
      <Tabs.Screen name="Planner" component={PlannerScreen} />
      <Tabs.Screen name="Tools" component={ToolsScreen} />
      <Tabs.Screen name="Catalog" component={CatalogScreen} />
    </Tabs.Navigator>
  )
}
