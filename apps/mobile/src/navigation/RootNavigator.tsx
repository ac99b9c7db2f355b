import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AccessScreen } from '../features/access/AccessScreen';
import { AdminScreen } from '../features/admin/AdminScreen';
import { ChecklistTemplateEditorScreen } from '../features/admin/checklist-templates/ChecklistTemplateEditorScreen';
import { ChecklistTemplatesScreen } from '../features/admin/checklist-templates/ChecklistTemplatesScreen';
import { CompanyScreen } from '../features/admin/company/CompanyScreen';
import { FolderTemplateEditorScreen } from '../features/admin/folder-templates/FolderTemplateEditorScreen';
import { FolderTemplatesScreen } from '../features/admin/folder-templates/FolderTemplatesScreen';
import { FormTemplateEditorScreen } from '../features/admin/form-templates/FormTemplateEditorScreen';
import { FormTemplatesScreen } from '../features/admin/form-templates/FormTemplatesScreen';
import { GroupEditorScreen } from '../features/admin/groups/GroupEditorScreen';
import { GroupsScreen } from '../features/admin/groups/GroupsScreen';
import { ApiKeysScreen } from '../features/admin/integrations/ApiKeysScreen';
import { WebhookDeliveriesScreen } from '../features/admin/integrations/WebhookDeliveriesScreen';
import { WebhookEditorScreen } from '../features/admin/integrations/WebhookEditorScreen';
import { WebhooksScreen } from '../features/admin/integrations/WebhooksScreen';
import { InviteScreen } from '../features/admin/users/InviteScreen';
import { RolesScreen } from '../features/admin/users/RolesScreen';
import { UserScreen } from '../features/admin/users/UserScreen';
import { UsersScreen } from '../features/admin/users/UsersScreen';
import { AudioRecorderScreen } from '../features/camera/AudioRecorderScreen';
import { CameraScreen } from '../features/camera/CameraScreen';
import { DefectsScreen } from '../features/defects/DefectsScreen';
import { DocumentEditorScreen } from '../features/documents/DocumentEditorScreen';
import { PinPickerScreen } from '../features/documents/PinPickerScreen';
import { EditFormScreen } from '../features/forms/EditFormScreen';
import { NewFormScreen } from '../features/forms/NewFormScreen';
import { GalleryScreen } from '../features/gallery/GalleryScreen';
import { IncomingShareScreen } from '../features/import/IncomingShareScreen';
import { MemoEditorScreen } from '../features/memo-editor/MemoEditorScreen';
import { DeletedMemosScreen } from '../features/memos/DeletedMemosScreen';
import { MemoHistoryScreen } from '../features/memos/MemoHistoryScreen';
import { MemoScreen } from '../features/memos/MemoScreen';
import { VersionScreen } from '../features/memos/VersionScreen';
import { ChangePasswordScreen } from '../features/profile/ChangePasswordScreen';
import { DeletionScreen } from '../features/profile/DeletionScreen';
import { DevicesScreen } from '../features/profile/DevicesScreen';
import { ProjectEditorScreen } from '../features/projects/ProjectEditorScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { ShareLinksScreen } from '../features/share-links/ShareLinksScreen';
import { SiteDiaryScreen } from '../features/site-diary/SiteDiaryScreen';
import type { RootParams } from './params';
import { renderScreenLayout } from './render-screen-layout';
import { FORM_SHEET_OPTIONS, FULL_SCREEN_OPTIONS, STACK_OPTIONS } from './screen-options';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();
type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
  interface RootNavigator extends RootStack {}
}

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />

      <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />

      <Stack.Screen
        name="Camera"
        component={CameraScreen}
        options={FULL_SCREEN_OPTIONS}
        getId={({ params }) => params.folderId}
      />
      <Stack.Screen name="AudioRecorder" component={AudioRecorderScreen} />
      <Stack.Screen name="IncomingShare" component={IncomingShareScreen} />
      <Stack.Screen name="MemoEditor" component={MemoEditorScreen} />
      {/* A swipe pans or draws here. */}
      <Stack.Group screenOptions={{ gestureEnabled: false }}>
        <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
        <Stack.Screen name="PinPicker" component={PinPickerScreen} />
      </Stack.Group>
      <Stack.Screen name="Access" component={AccessScreen} options={FORM_SHEET_OPTIONS} />
      <Stack.Screen name="ShareLinks" component={ShareLinksScreen} options={FORM_SHEET_OPTIONS} />
      <Stack.Screen name="DeletedMemos" component={DeletedMemosScreen} />
      <Stack.Screen name="Defects" component={DefectsScreen} />
      <Stack.Screen name="SiteDiary" component={SiteDiaryScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />

      <Stack.Screen name="Memo" component={MemoScreen} />
      <Stack.Screen name="Gallery" component={GalleryScreen} options={FULL_SCREEN_OPTIONS} />
      <Stack.Screen name="Version" component={VersionScreen} />
      <Stack.Screen name="MemoHistory" component={MemoHistoryScreen} />
      <Stack.Screen name="NewForm" component={NewFormScreen} />
      <Stack.Screen name="EditForm" component={EditFormScreen} />

      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Deletion" component={DeletionScreen} />

      <Stack.Screen name="Admin" component={AdminScreen} />
      <Stack.Screen name="Users" component={UsersScreen} />
      <Stack.Screen name="User" component={UserScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Roles" component={RolesScreen} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
      <Stack.Screen name="FolderTemplates" component={FolderTemplatesScreen} />
      <Stack.Screen name="FolderTemplateEditor" component={FolderTemplateEditorScreen} />
      <Stack.Screen name="FormTemplates" component={FormTemplatesScreen} />
      <Stack.Screen name="FormTemplateEditor" component={FormTemplateEditorScreen} />
      <Stack.Screen name="ChecklistTemplates" component={ChecklistTemplatesScreen} />
      <Stack.Screen name="ChecklistTemplateEditor" component={ChecklistTemplateEditorScreen} />
      <Stack.Screen name="Company" component={CompanyScreen} />
      <Stack.Screen name="ApiKeys" component={ApiKeysScreen} />
      <Stack.Screen name="Webhooks" component={WebhooksScreen} />
      <Stack.Screen name="WebhookEditor" component={WebhookEditorScreen} />
      <Stack.Screen name="WebhookDeliveries" component={WebhookDeliveriesScreen} />
    </Stack.Navigator>
  );
}
