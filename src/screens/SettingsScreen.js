import { useTranslation } from 'react-i18next';
import Card from '../components/Card';
import ListRow from '../components/ListRow';
import SaveErrorBanner from '../components/SaveErrorBanner';
import Screen from '../components/Screen';
import SectionHeading from '../components/SectionHeading';
import KitchenSection from '../forms/settings/KitchenSection';
import NotificationsSection from '../forms/settings/NotificationsSection';
import PreferencesSection from '../forms/settings/PreferencesSection';
import useFormatters from '../hooks/useFormatters';
import useSaveAction from '../hooks/useSaveAction';
import useSettings from '../hooks/useSettings';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { settings, updateSettings } = useSettings();
  const { save, hasSaveFailed } = useSaveAction(updateSettings);

  return (
    <Screen title={t('home.settings')} actionBar={hasSaveFailed && <SaveErrorBanner isVisible />}>
      <KitchenSection />
      <PreferencesSection onChange={save} />
      <NotificationsSection />

      <SectionHeading title={t('settings.data')} />
      <Card isFlush>
        <ListRow
          icon="archive-outline"
          label={t('backup.title')}
          detail={
            settings.lastBackupAt === null
              ? t('settings.noBackup')
              : t('settings.lastBackup', { date: formatDate(settings.lastBackupAt) })
          }
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="refresh-outline"
          label={t('settings.restore')}
          onPress={() => navigation.navigate('Restore')}
        />
      </Card>
      <Card isFlush>
        <ListRow
          icon="shield-checkmark-outline"
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
