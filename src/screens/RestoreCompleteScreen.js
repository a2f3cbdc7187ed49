import { useTranslation } from 'react-i18next';
import DataIntro from '../components/backup/DataIntro';
import DataSummaryCard from '../components/backup/DataSummaryCard';
import Button from '../components/Button';
import RestoredAltitudeBanner from '../components/RestoredAltitudeBanner';
import Screen from '../components/Screen';
import useAnnouncement from '../hooks/useAnnouncement';

export default function RestoreCompleteScreen({ navigation, route }) {
  const { t } = useTranslation();
  useAnnouncement(t('restore.done'));

  return (
    <Screen
      title={t('restore.title')}
      actionBar={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <DataIntro icon="checkmark" title={t('restore.done')} />
      <DataSummaryCard
        title={t('restore.current')}
        stripeColor="success"
        summary={route.params.summary}
      />
      <RestoredAltitudeBanner />
    </Screen>
  );
}
