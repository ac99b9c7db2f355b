import { findNearestProject, type Position, type Project } from '@project-documentation/domain';
import { formatNumber } from '@project-documentation/translations';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { toProjectTarget, useOpenTarget } from '../../navigation/actions';
import { useDependencies, useSettings } from '../../runtime/hooks';
import { Icon, Row, Section } from '../../ui';

/** Never prompts for the location. Without a position it shows nothing. */
export function NearbyProject({ projects }: { projects: Project[] }): ReactNode {
  const { t } = useTranslation('home');
  const language = useLanguage();
  const { locator, appLifecycle, reportError } = useDependencies();
  const { isLocationEnabled } = useSettings();
  const openTarget = useOpenTarget();
  const [position, setPosition] = useState<Position | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isLocationEnabled) return;
      const loadPosition = (): void => void locator.getPosition().then(setPosition, reportError);
      loadPosition();
      return appLifecycle.subscribeToForeground((isInForeground) => isInForeground && loadPosition());
    }, [isLocationEnabled, locator, appLifecycle, reportError]),
  );

  const nearest = isLocationEnabled && position && findNearestProject(projects, position);
  if (!nearest) return null;
  return (
    <Section title={t('dashboard.nearby')}>
      <Row
        leading={<Icon name="map-pin" color="primary" />}
        title={nearest.project.name}
        isStrong
        subtitle={nearest.project.address ?? undefined}
        value={t('dashboard.distance', { meters: formatNumber(nearest.distanceMeters, language, 0) })}
        onPress={() => openTarget(toProjectTarget(nearest.project.id))}
      />
    </Section>
  );
}
