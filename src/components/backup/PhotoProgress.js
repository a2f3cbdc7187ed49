import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import { useTheme } from '../../theme';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';

/** `progress` is `{ completedCount, totalCount }`, or null before the first photo. */
export default function PhotoProgress({ progress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  if (!progress?.totalCount) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
    );
  }
  const { completedCount, totalCount } = progress;

  return (
    <>
      <ProgressBar progress={completedCount / totalCount} label={t('backup.photos')} />
      <AppText variant="label">
        {t('backup.progress', {
          completed: formatNumber(completedCount),
          total: formatNumber(totalCount),
        })}
      </AppText>
    </>
  );
}
