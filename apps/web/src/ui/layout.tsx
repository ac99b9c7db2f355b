import { Box, Group, Stack, Table, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, NavLink } from 'react-router';
import { commonText } from '../i18n/texts';

interface TitledProps {
  title: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function PageHeader({ title, actions, children }: TitledProps): ReactNode {
  useDocumentTitle(`${title} – ${commonText.appName}`);
  return (
    <div className="toolbar">
      <Group flex={1} miw={120} gap={6} wrap="nowrap">
        {children}
        <Title fz={18} lineClamp={1}>
          {title}
        </Title>
      </Group>
      {actions}
    </div>
  );
}

export function PageLayout({ children, maxWidth, ...headerProps }: TitledProps & { maxWidth?: number }): ReactNode {
  return (
    <div className="column">
      <PageHeader {...headerProps} />
      <Box className="scroll-area" p="md" tabIndex={0}>
        <Stack maw={maxWidth} gap="lg">
          {children}
        </Stack>
      </Box>
    </div>
  );
}

export function Section({ title, actions, children, isRuled }: TitledProps & { isRuled?: boolean }): ReactNode {
  return (
    <Stack component="section" aria-label={title} gap={8} className={isRuled ? 'section' : undefined}>
      <Group justify="space-between">
        <h2 className="section-title">{title}</h2>
        {actions}
      </Group>
      {children}
    </Stack>
  );
}

/** Renders nothing without rows. */
export function RowSection({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  return (
    rows.length > 0 && (
      <Section title={title}>
        <div>{rows}</div>
      </Section>
    )
  );
}

interface RowProps {
  icon?: LucideIcon;
  title: ReactNode;
  excerpt?: ReactNode;
  details?: (string | null | undefined | false)[];
  /** Makes the row a link. */
  to?: string;
  children?: ReactNode;
}

export function Row({ icon: Icon, title, excerpt, details = [], to, children }: RowProps): ReactNode {
  const content = (
    <>
      {Icon && <Icon size={18} color="var(--textMuted)" />}
      <Box flex={1} miw={0}>
        <Text fw={550} truncate>
          {title}
        </Text>
        {excerpt && <Text lineClamp={2}>{excerpt}</Text>}
        <Text size="xs" c="dimmed" className="user-text">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Box>
      {children}
    </>
  );
  return to ? (
    <Link className="row" to={to}>
      {content}
    </Link>
  ) : (
    <div className="row">{content}</div>
  );
}

export function NavigationItem({
  to,
  icon: Icon,
  label,
  end,
}: {
  to: string;
  icon: LucideIcon;
  label: string;
  end?: boolean;
}): ReactNode {
  return (
    <NavLink to={to} end={end} className="navigation-item">
      <Icon size={16} />
      {label}
    </NavLink>
  );
}

export function DataTable({ headings, children }: { headings: string[]; children: ReactNode }): ReactNode {
  return (
    <Table borderColor="var(--border)" verticalSpacing={8} styles={{ th: { paddingLeft: 0 }, td: { paddingLeft: 0 } }}>
      <Table.Thead>
        <Table.Tr>
          {headings.map((heading) => (heading ? <Table.Th key={heading}>{heading}</Table.Th> : <td key={heading} />))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>{children}</Table.Tbody>
    </Table>
  );
}
