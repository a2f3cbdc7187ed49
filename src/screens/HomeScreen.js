import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AltitudeSummary from '../components/AltitudeSummary';
import AppLogo from '../components/artwork/AppLogo';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import ListRow from '../components/ListRow';
import NextStepCard from '../components/nextStep/NextStepCard';
import QuickLink from '../components/QuickLink';
import RestoredAltitudeBanner from '../components/RestoredAltitudeBanner';
import Screen from '../components/Screen';
import { recipes } from '../content';
import { APP_NAME } from '../domain/appName';
import useFocusQuery from '../hooks/useFocusQuery';
import useFormatters from '../hooks/useFormatters';
import useSettings from '../hooks/useSettings';
import { loadTotals } from '../services/totals';
import { spacing } from '../theme';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const { formatJarCount } = useFormatters();
  const { data: totals } = useFocusQuery(loadTotals);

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
      <NextStepCard />
      <View style={styles.quickLinks}>
        <QuickLink
          icon="book-outline"
          title={t('home.recipes')}
          detail={t('home.recipeCount', { count: recipes.length })}
          onPress={() => navigation.navigate('Recipes')}
        />
        <QuickLink
          icon="calculator-outline"
          title={t('home.calculator')}
          detail={t('home.calculatorDetail')}
          onPress={() => navigation.navigate('Calculator')}
        />
        <QuickLink
          icon="journal-outline"
          title={t('home.journal')}
          detail={totals && t('common.batchCount', { count: totals.batchCount })}
          onPress={() => navigation.navigate('Journal')}
        />
        <QuickLink
          icon="file-tray-stacked-outline"
          title={t('home.pantry')}
          detail={totals && formatJarCount(totals.jarCount)}
          onPress={() => navigation.navigate('Pantry')}
        />
      </View>
      <Card isFlush>
        <ListRow
          icon="help-buoy-outline"
          label={t('home.troubleshooting')}
          onPress={() => navigation.navigate('Troubleshooting')}
        />
        <ListRow
          icon="text-outline"
          label={t('home.glossary')}
          onPress={() => navigation.navigate('Glossary')}
        />
        <ListRow
          icon="qr-code-outline"
          label={t('home.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  quickLinks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});
