import { Box, Button, MultiSelect, Stack, Text } from '@mantine/core';
import { PrinterIcon } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import { useState, type ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { desktopText } from '../../i18n/texts';
import { PageHeader } from '../../ui/layout';
import { useOpenProject } from './project-data';

const LABELS_PER_SHEET = 8;
/** A larger project offers no "Select all", and lists this many folders while the user types. */
const MAX_LISTED_LABELS = 200;

export function LabelsPage(): ReactNode {
  const { company } = useCompany();
  const { project, folders } = useOpenProject();
  const labels = [{ ...project, path: project.name, parentId: null }, ...folders];
  const [selectedIds, setSelectedIds] = useState(() =>
    labels
      .filter(({ parentId }) => !parentId)
      .slice(0, LABELS_PER_SHEET)
      .map(({ id }) => id),
  );
  const text = desktopText.labels;
  return (
    <div className="column">
      <PageHeader
        title={text.title}
        actions={
          <>
            {labels.length <= MAX_LISTED_LABELS && (
              <Button variant="default" onClick={() => setSelectedIds(labels.map(({ id }) => id))}>
                {desktopText.selectAll}
              </Button>
            )}
            <Button
              variant="filled"
              leftSection={<PrinterIcon size={16} />}
              disabled={selectedIds.length === 0}
              onClick={() => window.print()}
            >
              {text.print}
            </Button>
          </>
        }
      />
      <div className="toolbar">
        <MultiSelect
          flex={1}
          searchable
          hidePickedOptions
          clearable
          limit={MAX_LISTED_LABELS}
          styles={{ pillsList: { maxHeight: 88, overflowY: 'auto' } }}
          label={text.selection}
          description={text.hint}
          data={labels.map(({ id, path }) => ({ value: id, label: path }))}
          value={selectedIds}
          onChange={setSelectedIds}
        />
      </div>
      <Box className="scroll-area" p="md" bg="var(--background)" tabIndex={0}>
        <div className="label-sheet">
          {labels
            .filter(({ id }) => selectedIds.includes(id))
            .map(({ id, name, path, parentId, qrCode }) => (
              <div key={id} className="label">
                <QRCodeSVG value={qrCode} level="Q" marginSize={2} title={path} />
                <Stack gap={4}>
                  <Text fz={17} fw={700} lh={1.2} lineClamp={4}>
                    {name}
                  </Text>
                  {parentId && (
                    <Text size="xs" lineClamp={2}>
                      {path}
                    </Text>
                  )}
                  <Text lineClamp={3}>{id === project.id ? project.address : project.name}</Text>
                  <Text size="xs" lineClamp={2}>
                    {company.name}
                  </Text>
                </Stack>
              </div>
            ))}
        </div>
      </Box>
    </div>
  );
}
