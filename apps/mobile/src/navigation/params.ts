import type {
  ChecklistTemplate,
  FormAnswers,
  FormTemplate,
  Group,
  Pin,
  Project,
  Target,
  Template,
  Webhook,
} from '@project-documentation/domain';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { InviteLink } from './parse-app-link';

export type AuthParams = {
  SignIn: undefined;
  SignUp: { invite: InviteLink } | undefined;
  SignInCode: { email: string };
};

export type ProjectsStackParams = {
  ProjectList: undefined;
  /** A folder, or the top level of a project. */
  Folder: Target;
};

export type TabParams = {
  DashboardTab: undefined;
  ProjectsTab: NavigatorScreenParams<ProjectsStackParams> | undefined;
  ScanTab: undefined;
  UploadsTab: undefined;
  ProfileTab: undefined;
};

/** Where a new memo goes, and what it refers to. */
export interface NewMemoParams {
  folderId: string;
  pin?: Pin;
  repairOfMemoId?: string;
  isDefect?: boolean;
}

export interface NewTextMemoParams extends NewMemoParams {
  kind: 'note' | 'checklist';
  title?: string;
  checklistItems?: string[];
}

export type DocumentMode = 'view' | 'annotate' | 'fill' | 'sign';

/** The screens that cover the tab bar. */
export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  ProjectEditor: { project: Project } | undefined;
  Access: { target: Target; name: string };
  ShareLinks: { target: Target; name: string };
  DeletedMemos: Target;
  Defects: { projectId: string };
  SiteDiary: { projectId: string };
  Search: { projectId: string } | undefined;

  Memo: { memoId: string; commentId?: string };
  Gallery: { folderId: string; memoId: string };
  Version: { memoId: string; versionId: string };
  MemoHistory: { memoId: string; projectId: string };
  NewForm: { folderId: string; templateId: string; diary?: { date: string; answers: FormAnswers } };
  EditForm: { memoId: string };

  Camera: NewMemoParams & { mode?: 'photo' | 'video' };
  AudioRecorder: NewMemoParams;
  IncomingShare: undefined;
  /** With memoIds, the editor describes recordings that were just made. */
  MemoEditor: NewTextMemoParams | { memoId: string } | { memoIds: string[] };
  /** pinnedMemoId centres the plan on that memo's pin. */
  DocumentEditor: { memoId: string; versionId?: string; mode: DocumentMode; pinnedMemoId?: string };
  /** Sets or moves the pin of memoId. */
  PinPicker: { memoId: string; planMemoId: string };

  ChangePassword: undefined;
  Devices: { userId: string };
  Deletion: { subject: 'account' | 'company' };

  Admin: undefined;
  Users: undefined;
  User: { userId: string };
  Invite: undefined;
  Roles: undefined;
  Groups: undefined;
  GroupEditor: { group: Group } | undefined;
  FolderTemplates: undefined;
  FolderTemplateEditor: { template: Template } | undefined;
  FormTemplates: undefined;
  FormTemplateEditor: { template: FormTemplate } | undefined;
  ChecklistTemplates: undefined;
  ChecklistTemplateEditor: { template: ChecklistTemplate } | undefined;
  Company: undefined;
  ApiKeys: undefined;
  Webhooks: undefined;
  WebhookEditor: { webhook: Webhook } | undefined;
  WebhookDeliveries: { webhookId: string };
};

export type AuthScreenProps<Name extends keyof AuthParams> = NativeStackScreenProps<AuthParams, Name>;
export type ProjectsScreenProps<Name extends keyof ProjectsStackParams> = CompositeScreenProps<
  NativeStackScreenProps<ProjectsStackParams, Name>,
  ScreenProps<'Tabs'>
>;
export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
