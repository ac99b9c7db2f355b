import { Anchor } from '@mantine/core';
import { isManagerOrAdmin } from '@project-documentation/domain';
import { FoldersIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useCompany } from '../../api/use-company';
import { desktopText, projectText } from '../../i18n/texts';
import { AddButton } from '../../ui/buttons';
import { openDialog } from '../../ui/dialogs';
import { EmptyState } from '../../ui/states';
import { ProjectForm } from './ProjectForm';

export function NewProjectButton(): ReactNode {
  const { currentUser } = useCompany();
  return (
    isManagerOrAdmin(currentUser.role) && (
      <AddButton onClick={() => openDialog(projectText.project.new, <ProjectForm />)}>
        {projectText.project.new}
      </AddButton>
    )
  );
}

export function NoProjectsState(): ReactNode {
  const { currentUser } = useCompany();
  const text = projectText.list;
  if (!isManagerOrAdmin(currentUser.role))
    return <EmptyState icon={FoldersIcon} title={text.noneShared} message={text.noneSharedMessage} />;
  return (
    <EmptyState icon={FoldersIcon} title={text.createFirst} message={text.createFirstMessage}>
      <NewProjectButton />
      {currentUser.role === 'admin' && (
        <Anchor component={Link} to="/admin/users" mt={8}>
          {desktopText.inviteTeam}
        </Anchor>
      )}
    </EmptyState>
  );
}
