import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBestByStatus } from '../../domain/bestBy';
import useFormatters from '../../hooks/useFormatters';
import useJarsLeftText from '../../hooks/useJarsLeftText';
import useSaveAction from '../../hooks/useSaveAction';
import useServiceContext from '../../hooks/useServiceContext';
import { decrementJarsLeft } from '../../services/pantry';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import JarSummary from '../JarSummary';
import SaveErrorBanner from '../SaveErrorBanner';
import Touchable from '../Touchable';

const STATUS_COLORS = { past: 'danger', soon: 'warning', fresh: 'success', empty: 'inputBorder' };

function BestByText({ bestBy, status, nowMs }) {
  const { t } = useTranslation();
  const { formatDate, formatMonthDay } = useFormatters();

  if (status === 'past' || status === 'soon') {
    const date = isSameYear(parseISO(bestBy), nowMs) ? formatMonthDay(bestBy) : formatDate(bestBy);
    const label =
      status === 'past' ? t('pantry.pastBestBy', { date }) : t('pantry.bestBy', { date });
    return <Badge label={label} tone={STATUS_COLORS[status]} />;
  }
  return (
    <AppText variant="detail" color="secondaryText">
      {t('pantry.bestBy', { date: formatDate(bestBy) })}
    </AppText>
  );
}

export default function PantryRow({ pantryItem, nowMs, onPress, onJarUsed }) {
  const { t } = useTranslation();
  const { formatLot } = useFormatters();
  const serviceContext = useServiceContext();
  const jarsLeftText = useJarsLeftText(pantryItem);
  const { recipeId, name, bestBy, jarsLeft, lot } = pantryItem;
  const status = jarsLeft > 0 ? getBestByStatus(bestBy, nowMs) : 'empty';
  const { save, hasSaveFailed } = useSaveAction(async () => {
    const usedItem = await decrementJarsLeft(serviceContext, { pantryItemId: pantryItem.id });
    if (!usedItem) return;
    onJarUsed(usedItem);
    serviceContext.platform.haptics.playSelection();
  });

  return (
    <Card stripeColor={STATUS_COLORS[status]} style={styles.card}>
      <Touchable style={styles.summary} onPress={onPress}>
        <JarSummary recipeId={recipeId} title={name} detail={jarsLeftText}>
          <BestByText bestBy={bestBy} status={status} nowMs={nowMs} />
          {Boolean(lot) && (
            <AppText variant="caption" color="secondaryText">
              {formatLot(lot)}
            </AppText>
          )}
        </JarSummary>
      </Touchable>
      {jarsLeft > 0 && (
        <Button
          variant="secondary"
          label={t('pantry.useOne')}
          aria-label={t('pantry.useOneOf', { name })}
          isCompact
          style={styles.button}
          onPress={save}
        />
      )}
      {hasSaveFailed && (
        <View style={styles.error}>
          <SaveErrorBanner isVisible />
        </View>
      )}
    </Card>
  );
}

// Beside the summary the button keeps its width. When it has to wrap, it fills its own line.
const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.gap,
  },
  summary: { flexGrow: 100, flexBasis: 190 },
  button: { flexGrow: 1, maxWidth: '100%' },
  error: { width: '100%' },
});
