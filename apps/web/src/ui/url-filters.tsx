import { Button, Group, Popover, Select, TextInput, type SelectProps } from '@mantine/core';
import { dateSchema } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import { CalendarIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { language } from '../i18n/language';
import { desktopText } from '../i18n/texts';
import { useUrlParameters } from '../navigation/use-url-parameters';

/** A select whose value is a parameter of the URL. */
export function SelectFilter({
  name,
  label,
  data,
}: {
  name: string;
  label: string;
  data: SelectProps['data'];
}): ReactNode {
  const { parameters, setParameters } = useUrlParameters();
  return (
    <Select
      size="xs"
      flex="1 1 90px"
      maw={180}
      clearable
      searchable
      limit={200}
      comboboxProps={{ width: 240, position: 'bottom-start' }}
      aria-label={label}
      placeholder={label}
      data={data}
      value={parameters[name] ?? null}
      onChange={(value) => setParameters({ [name]: value })}
    />
  );
}

/** Edits the URL parameters `fromDate` and `toDate`. */
export function DateRangeFilter(): ReactNode {
  const { parameters, setParameters } = useUrlParameters();
  const names = ['fromDate', 'toDate'] as const;
  const dates = names.map((name) => dateSchema.safeParse(parameters[name]).data);
  return (
    <Popover shadow="md" position="bottom-start" trapFocus>
      <Popover.Target>
        <Button
          size="xs"
          fw={400}
          variant={dates.some(Boolean) ? 'light' : 'default'}
          leftSection={<CalendarIcon size={14} />}
        >
          {dates.some(Boolean)
            ? dates.map((date) => (date ? formatDate(date, language) : '…')).join(' – ')
            : desktopText.date}
        </Button>
      </Popover.Target>
      <Popover.Dropdown>
        <Group>
          {names.map((name) => (
            <TextInput
              key={name}
              type="date"
              label={desktopText[name]}
              defaultValue={parameters[name]}
              onChange={(event) =>
                setParameters({ [name]: dateSchema.safeParse(event.target.value).data }, { replace: true })
              }
            />
          ))}
        </Group>
      </Popover.Dropdown>
    </Popover>
  );
}
