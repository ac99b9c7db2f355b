import { ApiError, type FieldError } from '@project-documentation/domain';
import { describeFieldError } from '@project-documentation/translations';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { useDraft } from '../../runtime/use-draft';
import {
  Badge,
  Button,
  Field,
  FormScreen,
  Inline,
  LoadingState,
  Panel,
  RestoredDraftBanner,
  TagInput,
  TextField,
  useDialogs,
} from '../../ui';
import { ChecklistEditor } from '../checklists/ChecklistEditor';
import { DefectFields } from '../defects/DefectFields';
import { useTagSuggestions } from '../memos/use-tag-suggestions';
import type { MemoValues } from './memo-values';

interface MemoFormProps {
  draftKey: string;
  projectId: string;
  initialValues: MemoValues;
  titlePlaceholder: string;
  autoTags: string[];
  focusesDescription?: boolean;
  /** Shown above the fields. */
  children?: ReactNode;
  onSave: (values: MemoValues, initialValues: MemoValues) => Promise<void>;
}

/** Every change goes into a draft, so neither leaving the screen nor the end of the app loses any input. */
export function MemoForm(props: MemoFormProps): ReactNode {
  const { t } = useTranslation(['common', 'capture', 'memos']);
  const language = useLanguage();
  const navigation = useNavigation();
  const { showError } = useDialogs();
  const tagSuggestions = useTagSuggestions(props.projectId);
  const draft = useDraft(props.draftKey, { initialValues: props.initialValues, values: props.initialValues });
  const [hasTyped, setHasTyped] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const [fieldErrors, setFieldErrors] = useState<FieldError[]>([]);
  const { initialValues, values } = draft.value;
  const { defect } = values;

  function changeValues(changes: Partial<MemoValues>): void {
    setHasTyped(true);
    setFieldErrors([]);
    draft.setValue({ initialValues, values: { ...values, ...changes } });
  }

  function getError(name: keyof MemoValues): string | undefined {
    const error = fieldErrors.find(({ field }) =>
      field.replace(/^(added|updated)Items/, 'checklistItems').startsWith(name),
    );
    return error && describeFieldError(error, language);
  }

  async function saveValues(): Promise<void> {
    setIsSaving(true);
    try {
      await props.onSave(values, initialValues);
      navigation.goBack();
      await draft.clear();
    } catch (error) {
      setIsSaving(false);
      if (error instanceof ApiError && error.errors.length > 0) setFieldErrors(error.errors);
      else showError(error);
    }
  }

  if (!draft.isLoaded) return <LoadingState />;
  return (
    <FormScreen footer={<Button label={t('save')} isLoading={isSaving} onPress={() => void saveValues()} />}>
      {draft.hasDraft && !hasTyped && (
        <RestoredDraftBanner message={t('capture:editor.draftRestored')} onDiscard={draft.clear} />
      )}
      <Panel>
        {props.children}
        <TextField
          label={t('title')}
          placeholder={props.titlePlaceholder}
          error={getError('title')}
          value={values.title}
          onChangeText={(title) => changeValues({ title })}
        />
        {values.checklistItems && (
          <ChecklistEditor
            items={values.checklistItems}
            error={getError('checklistItems')}
            onChange={(checklistItems) => changeValues({ checklistItems })}
          />
        )}
        <TextField
          multiline
          autoFocus={props.focusesDescription}
          label={t('description')}
          hint={t('capture:editor.dictationHint')}
          error={getError('description')}
          value={values.description}
          onChangeText={(description) => changeValues({ description })}
        />
        {defect && (
          <DefectFields
            projectId={props.projectId}
            value={defect}
            onChange={(changes) => changeValues({ defect: { ...defect, ...changes } })}
          />
        )}
        <TagInput
          value={values.tags}
          suggestions={tagSuggestions}
          error={getError('tags')}
          onChange={(tags) => changeValues({ tags })}
        />
        <Field label={t('memos:details.autoTags')}>
          <Inline wrap>
            {[...new Set(props.autoTags)].map((tag) => (
              <Badge key={tag} label={tag} />
            ))}
          </Inline>
        </Field>
      </Panel>
    </FormScreen>
  );
}
