import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** A folder, or the top level of a project when folderId is missing. */
export type FolderLocation = { projectId: string; folderId?: string };

export type ProjectsStackParams = {
  ProjectList: undefined;
  Folder: FolderLocation;
};

export type TabParams = {
  DashboardTab: undefined;
  ProjectsTab: NavigatorScreenParams<ProjectsStackParams> | undefined;
  ScanTab: undefined;
  UploadsTab: undefined;
  ProfileTab: undefined;
};

/** The screens that cover the tab bar. */
export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Memo: { memoId: string; commentId?: string };
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
