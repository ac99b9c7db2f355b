import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/params';
import { useCurrentUser, useManifest } from '../../runtime/hooks';
import { Button, Header, Row, ScrollScreen, Section } from '../../ui';

/** A manager sees only the form and checklist templates. */
export function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactNode {
  const { t } = useTranslation(['admin', 'forms']);
  const isAdmin = useCurrentUser().role === 'admin';
  const company = useManifest()?.company;
  return (
    <ScrollScreen
      footer={
        isAdmin && <Button label={t('invites.invite')} icon="user-plus" onPress={() => navigation.navigate('Invite')} />
      }
    >
      <Header title={t('title')} />
      {isAdmin && (
        <>
          <Row
            icon="building-2"
            title={t('company.title')}
            subtitle={company?.name}
            onPress={() => navigation.navigate('Company')}
          />
          <Section title={t('sections.people')}>
            <Row icon="user" title={t('users.title')} onPress={() => navigation.navigate('Users')} />
            <Row icon="users" title={t('groups.title')} onPress={() => navigation.navigate('Groups')} />
            <Row icon="shield" title={t('users.roles')} onPress={() => navigation.navigate('Roles')} />
          </Section>
        </>
      )}
      <Section title={t('sections.templates')}>
        {isAdmin && (
          <Row icon="folder-tree" title={t('templates.title')} onPress={() => navigation.navigate('FolderTemplates')} />
        )}
        <Row
          icon="clipboard-list"
          title={t('forms:templates.title')}
          onPress={() => navigation.navigate('FormTemplates')}
        />
        <Row
          icon="list-checks"
          title={t('forms:checklists.title')}
          onPress={() => navigation.navigate('ChecklistTemplates')}
        />
      </Section>
      {isAdmin && (
        <Section title={t('sections.integrations')}>
          <Row icon="key-round" title={t('apiKeys.title')} onPress={() => navigation.navigate('ApiKeys')} />
          <Row icon="webhook" title={t('webhooks.title')} onPress={() => navigation.navigate('Webhooks')} />
        </Section>
      )}
    </ScrollScreen>
  );
}
