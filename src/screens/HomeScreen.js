import { useTranslation } from 'react-i18next';
import AltitudeSummary from '../components/AltitudeSummary';
import AppLogo from '../components/artwork/AppLogo';
import HomeLinks from '../components/HomeLinks';
import IconButton from '../components/IconButton';
import NextStepCard from '../components/nextStep/NextStepCard';
import RestoredAltitudeBanner from '../components/RestoredAltitudeBanner';
import Screen from '../components/Screen';
import { APP_NAME } from '../domain/appName';
import useActiveSession from '../hooks/useActiveSession';
import useFocusQuery from '../hooks/useFocusQuery';
import useSettings from '../hooks/useSettings';
import { loadNextStep } from '../services/nextStep';
import { loadTotals } from '../services/totals';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const sessionQuery = useActiveSession();
  const nextStepQuery = useFocusQuery(loadNextStep);
  const { data: totals } = useFocusQuery(loadTotals);
  // Links shown before the card above them has its height would move under the user's finger.
  const isNextStepSettled =
    (sessionQuery.session !== undefined || sessionQuery.hasLoadFailed) &&
    (nextStepQuery.data !== undefined || nextStepQuery.hasLoadFailed);

  return (
    <Screen
      title={APP_NAME}
      hasBackButton={false}
      headerLogo={<AppLogo size={42} />}
      headerAction={
        <IconButton
          icon="settings-outline"
          label={t('home.settings')}
          color="onHeader"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      headerContent={
        <AltitudeSummary
          altitudeFt={settings.altitudeFt}
          gauge={settings.gauge}
          onPress={() => navigation.navigate('Altitude')}
        />
      }
    >
      <RestoredAltitudeBanner />
      <NextStepCard sessionQuery={sessionQuery} nextStepQuery={nextStepQuery} />
      {isNextStepSettled && <HomeLinks totals={totals} />}
    </Screen>
  );
}
