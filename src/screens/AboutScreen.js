import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import packageManifest from '../../package.json';
import AppText from '../components/AppText';
import AppLogo from '../components/artwork/AppLogo';
import Card from '../components/Card';
import SafetyDisclaimer from '../components/SafetyDisclaimer';
import Screen from '../components/Screen';
import SectionHeading from '../components/SectionHeading';
import SourceLink from '../components/SourceLink';
import { APP_NAME } from '../domain/appName';
import { MAX_USDA_DIAL_ALTITUDE_FT } from '../domain/gauges';
import useFormatters from '../hooks/useFormatters';
import { spacing } from '../theme';

const GUIDE_CITATION =
  'USDA Complete Guide to Home Canning, Agriculture Information Bulletin 539 (2015)';
const GUIDE_URL = 'https://nchfp.uga.edu/papers/guide/GUIDE01_HomeCan_rev0715.pdf';
const CREDITS = [
  'Manrope (SIL Open Font License)',
  'Ionicons (MIT License)',
  'EGM96 (NGA, NASA)',
].join('\n');

export default function AboutScreen() {
  const { t } = useTranslation();
  const { formatAltitude } = useFormatters();

  return (
    <Screen title={t('about.title')}>
      <View style={styles.identity}>
        <AppLogo size={64} />
        <View style={styles.identityText}>
          <AppText variant="headline">{APP_NAME}</AppText>
          <AppText variant="detail" color="secondaryText">
            {t('about.version', { version: packageManifest.version })}
          </AppText>
        </View>
      </View>
      <SafetyDisclaimer />

      <SectionHeading title={t('settings.data')} />
      <Card>
        <AppText>{t('about.privacy')}</AppText>
        <AppText variant="detail" color="secondaryText">
          {t('about.deviceBackups')}
        </AppText>
      </Card>

      <SectionHeading title={t('about.sourcesTitle')} />
      <Card>
        <AppText>
          {t('about.sources', { altitude: formatAltitude(MAX_USDA_DIAL_ALTITUDE_FT) })}
        </AppText>
        <SourceLink citation={GUIDE_CITATION} url={GUIDE_URL} />
      </Card>
      <Card>
        <AppText>{t('language.machineTranslated')}</AppText>
        <AppText variant="detail" color="secondaryText">
          {CREDITS}
        </AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    padding: spacing.tiny,
  },
  identityText: { flex: 1 },
});
