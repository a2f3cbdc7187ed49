import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Card from './Card';
import FeatureRow from './FeatureRow';
import IconTile from './IconTile';
import RichText from './RichText';

export default function SafetyDisclaimer() {
  const { t } = useTranslation();
  return (
    <>
      <Card stripeColor="danger">
        <IconTile icon="warning-outline" tone="danger" size={48} />
        <AppText variant="cardTitle">{t('about.botulism.title')}</AppText>
        <RichText i18nKey="about.botulism.body" />
      </Card>
      <Card>
        <FeatureRow
          icon="timer-outline"
          tone="info"
          title={t('about.aid.title')}
          body={t('about.aid.body')}
        />
        <FeatureRow
          icon="book-outline"
          tone="info"
          title={t('about.exact.title')}
          body={t('about.exact.body')}
        />
      </Card>
    </>
  );
}
