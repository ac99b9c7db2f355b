import { routes, type CreateReportInput } from '@project-documentation/domain';
import { useNavigate } from 'react-router';
import { sendChange } from '../../api/invalidation';
import { language } from '../../i18n/language';
import { buildProjectPath } from '../../navigation/use-url-parameters';
import { closeDialog } from '../../ui/dialogs';

/** Returns a function that starts a report and opens the page that shows its progress. */
export function useStartReport(): (input: CreateReportInput) => Promise<void> {
  const navigate = useNavigate();
  return async (input) => {
    await sendChange(routes.createReport, { body: { ...input, language } });
    closeDialog();
    await navigate(`${buildProjectPath(input.projectId)}/reports`);
  };
}
