import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Banner } from '../../ui';
import { countFailedMemos } from './dashboard-queries';

/** The badge of the Uploads tab looks the same for a waiting memo and for one that needs a decision. */
export function FailedUploadsBanner(): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { data: count } = useDatabaseQuery({ key: ['failedMemoCount'], topics: ['outbox'], query: countFailedMemos });
  if (!count) return null;
  return (
    <Banner
      tone="danger"
      message={t('dashboard.failedCount', { count })}
      action={{ label: t('dashboard.review'), onPress: () => navigation.navigate('Tabs', { screen: 'UploadsTab' }) }}
    />
  );
}
