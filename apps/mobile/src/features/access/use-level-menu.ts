import { accessLevelSchema, type AccessLevel } from '@project-documentation/domain';
import { useTranslation } from 'react-i18next';
import { useDialogs, type IconName, type MenuItem } from '../../ui';

const LEVEL_ICONS: Record<AccessLevel, IconName> = { view: 'eye', edit: 'pencil', manage: 'shield' };

interface LevelMenu {
  title: string;
  currentLevel: AccessLevel | undefined;
  onSelect: (level: AccessLevel) => unknown;
  /** Missing when there is no access to remove. */
  onRemove?: () => unknown;
}

export function useLevelMenu(): (menu: LevelMenu) => void {
  const { t } = useTranslation(['common', 'access']);
  const { showMenu } = useDialogs();
  return ({ title, currentLevel, onSelect, onRemove }) => {
    const items = accessLevelSchema.options.map((level): MenuItem => ({
      label: t(`levels.${level}`),
      description: t(`levelDescriptions.${level}`),
      icon: LEVEL_ICONS[level],
      isSelected: level === currentLevel,
      onPress: () => onSelect(level),
    }));
    if (onRemove) items.push({ label: t('access:removeAccess'), icon: 'x', isDestructive: true, onPress: onRemove });
    showMenu({ title, items });
  };
}
