import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import IconTile from '../../components/IconTile';
import useFormatters from '../../hooks/useFormatters';
import { spacing } from '../../theme';

/**
 * Shows both times with their dates, so that a clock change or a late return is noticed.
 * `children` precede the times, which keeps them in view with enlarged text.
 */
export default function TimeCompleteCard({ session, children }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Card stripeColor="success">
      <View style={styles.titleRow}>
        <IconTile icon="alarm-outline" size={48} />
        <AppText
          role="heading"
          aria-level={2}
          variant="screenTitle"
          color="successText"
          style={styles.title}
        >
          {t('session.timer.complete')}
        </AppText>
      </View>
      {children}
      <DetailRow
        label={t('session.timer.started')}
        value={formatDateTime(session.timerStartedAt)}
      />
      <DetailRow label={t('session.timer.ended')} value={formatDateTime(session.timerEndsAt)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});
