import { Checkbox, Group, MultiSelect, SimpleGrid, Stack, TagsInput, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReportSettings } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { commonText, desktopText, projectText } from '../../i18n/texts';
import { getListInputProps } from '../../ui/form-errors';
import { EnumSelect, LinesInput, listEntityOptions, listLabelOptions } from '../../ui/inputs';
import { Section } from '../../ui/layout';

export const DEFAULT_REPORT_SETTINGS: ReportSettings = {
  filter: {},
  grouping: 'folder',
  layout: 'photos-2',
  fields: ['description', 'date'],
  introduction: '',
  showLetterhead: true,
  letterheadText: '',
  signatureLines: [],
};

/** Edits the form's `settings`. */
export function ReportSettingsFields<Values extends { settings: ReportSettings }>({
  form,
}: {
  form: UseFormReturnType<Values>;
}): ReactNode {
  const { users } = useCompany();
  const text = desktopText.reports;
  const { settings } = form.values;
  const changeDate = (name: 'fromDate' | 'toDate', date: string): void =>
    form.setValues((values) => ({
      ...values,
      settings: { ...settings, filter: { ...settings.filter, [name]: date || undefined } },
    }));

  return (
    <>
      <Section title={text.selection}>
        <SimpleGrid cols={2}>
          <MultiSelect
            label={projectText.filter.kind}
            placeholder={settings.filter.kinds?.length ? '' : commonText.all}
            data={listLabelOptions(commonText.kinds)}
            {...form.getInputProps('settings.filter.kinds')}
            value={settings.filter.kinds ?? []}
          />
          <MultiSelect
            searchable
            label={projectText.filter.author}
            placeholder={settings.filter.authorIds?.length ? '' : commonText.all}
            data={listEntityOptions(users)}
            {...form.getInputProps('settings.filter.authorIds')}
            value={settings.filter.authorIds ?? []}
          />
          <TagsInput
            label={commonText.tags}
            placeholder={commonText.addTag}
            {...getListInputProps(form, 'settings.filter.tags')}
            value={settings.filter.tags ?? []}
          />
          <Group grow gap={8} align="start">
            {(['fromDate', 'toDate'] as const).map((name) => (
              <TextInput
                key={name}
                type="date"
                label={desktopText[name]}
                value={settings.filter[name] ?? ''}
                error={form.errors[`settings.filter.${name}`]}
                onChange={(event) => changeDate(name, event.target.value)}
              />
            ))}
          </Group>
        </SimpleGrid>
      </Section>
      <Section title={text.presentation}>
        <SimpleGrid cols={2}>
          <EnumSelect label={text.layout} labels={text.layouts} {...form.getInputProps('settings.layout')} />
          <EnumSelect label={text.grouping} labels={text.groupings} {...form.getInputProps('settings.grouping')} />
        </SimpleGrid>
        <Checkbox.Group label={text.shownFields} {...form.getInputProps('settings.fields')}>
          <SimpleGrid cols={4} spacing={8} my={4}>
            {listLabelOptions(text.fields).map((option) => (
              <Checkbox key={option.value} {...option} />
            ))}
          </SimpleGrid>
        </Checkbox.Group>
        <Textarea label={text.introduction} autosize minRows={2} {...form.getInputProps('settings.introduction')} />
        <SimpleGrid cols={2}>
          <Stack gap={8}>
            <Textarea
              label={text.letterheadText}
              autosize
              minRows={3}
              disabled={!settings.showLetterhead}
              {...form.getInputProps('settings.letterheadText')}
            />
            <Checkbox
              label={text.showLetterhead}
              {...form.getInputProps('settings.showLetterhead', { type: 'checkbox' })}
            />
          </Stack>
          <LinesInput label={text.signatureLines} {...getListInputProps(form, 'settings.signatureLines')} />
        </SimpleGrid>
      </Section>
    </>
  );
}
