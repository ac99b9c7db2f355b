import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { FolderScreen } from '../features/folders/FolderScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { ProjectListScreen } from '../features/projects/ProjectListScreen';
import { ScanScreen } from '../features/scan/ScanScreen';
import { UploadsScreen } from '../features/uploads/UploadsScreen';
import { useUploadBadgeCount } from '../features/uploads/use-upload-badge-count';
import { Icon, useColors, type IconName } from '../ui';
import type { ProjectsStackParams, TabParams } from './params';
import { renderScreenLayout } from './render-screen-layout';
import { STACK_OPTIONS } from './screen-options';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParams>();
const ProjectsStack = createNativeStackNavigator<ProjectsStackParams>();

/** A stack of one screen gives a tab the platform's own header. */
function createSingleScreenStack(name: string, component: ComponentType): ComponentType {
  const Stack = createNativeStackNavigator();
  return function SingleScreenStack() {
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name={name} component={component} />
      </Stack.Navigator>
    );
  };
}

const DashboardTab = createSingleScreenStack('Dashboard', DashboardScreen);
const ScanTab = createSingleScreenStack('Scan', ScanScreen);
const UploadsTab = createSingleScreenStack('Uploads', UploadsScreen);
const ProfileTab = createSingleScreenStack('Profile', ProfileScreen);

function ProjectsTab(): ReactNode {
  return (
    <ProjectsStack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
      <ProjectsStack.Screen name="ProjectList" component={ProjectListScreen} />
      <ProjectsStack.Screen name="Folder" component={FolderScreen} />
    </ProjectsStack.Navigator>
  );
}

function getTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'primary' : 'textMuted'} />,
  };
}

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { t } = useTranslation();
  const unsentCount = useUploadBadgeCount();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: { fontSize: 11 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen name="DashboardTab" component={DashboardTab} options={getTabOptions(t('tabs.dashboard'), 'house')} />
      <Tab.Screen name="ProjectsTab" component={ProjectsTab} options={getTabOptions(t('tabs.projects'), 'folders')} />
      <Tab.Screen name="ScanTab" component={ScanTab} options={getTabOptions(t('tabs.scan'), 'scan-line')} />
      <Tab.Screen
        name="UploadsTab"
        component={UploadsTab}
        options={{ ...getTabOptions(t('tabs.uploads'), 'cloud-upload'), tabBarBadge: unsentCount }}
      />
      <Tab.Screen name="ProfileTab" component={ProfileTab} options={getTabOptions(t('tabs.profile'), 'user')} />
    </Tab.Navigator>
  );
}
