import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getSealCheckTimes,
  getUnsealedJarAdvice,
  UNSEALED_JAR_LIMIT_HOURS,
} from '../../domain/sealCheck';
import useClockValue from '../../hooks/useClockValue';
import useFormatters from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';

const PRESENTATION_BY_ADVICE = {
  refrigerateOrReprocess: { tone: 'warning', topicId: 'notSealed' },
  discard: { tone: 'danger', topicId: 'spoilage' },
};

export default function UnsealedJarAdvice({ batch, unsealedCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatQuantity } = useFormatters();
  const { processEndedAt, deadlineAt } = getSealCheckTimes(batch);
  const advice = useClockValue((nowMs) => getUnsealedJarAdvice({ processEndedAt, nowMs }));
  const { tone, topicId } = PRESENTATION_BY_ADVICE[advice];

  return (
    <Banner
      tone={tone}
      title={t('sealCheck.unsealedCount', { count: unsealedCount })}
      message={t(`sealCheck.${advice}.advice`, {
        limit: formatQuantity({ amount: UNSEALED_JAR_LIMIT_HOURS, unit: 'hour' }),
        deadline: formatDateTime(deadlineAt),
      })}
      isAnnounced
    >
      <AppText variant="label" color={`${tone}Text`}>
        {t('sealCheck.cracked')}
      </AppText>
      <Button
        variant="secondary"
        label={t(`sealCheck.${advice}.help`)}
        isCompact
        style={styles.button}
        onPress={() => navigation.navigate('Troubleshooting', { topicId })}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.tiny },
});
