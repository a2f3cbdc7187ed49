import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { countSeals } from '../../domain/sealCheck';
import useAnnouncement from '../../hooks/useAnnouncement';
import useFormatters from '../../hooks/useFormatters';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import JarGroup from './JarGroup';
import NotificationPrompt from './NotificationPrompt';
import SealCheckFrame from './SealCheckFrame';
import StorageCard from './StorageCard';
import UnsealedJarAdvice from './UnsealedJarAdvice';

/** `pantryItem` is null when no jar sealed, or the item was deleted later. */
export default function SealCheckResult({ batch, seals, pantryItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { sealedCount, unsealedCount } = countSeals(seals);
  const summary = t('batch.seals.result', {
    sealed: formatNumber(sealedCount),
    total: formatNumber(batch.jarCount),
  });
  useAnnouncement(unsealedCount === 0 && summary);

  const actionBar = pantryItem ? (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="print-outline"
        label={t('journal.printLabels')}
        onPress={() => navigation.navigate('Labels', { batchIds: [batch.id] })}
      />
      <Button label={t('sealCheck.openPantry')} onPress={() => navigation.popTo('Pantry')} />
    </ButtonRow>
  ) : (
    <Button label={t('common.done')} onPress={navigation.goBack} />
  );

  return (
    <SealCheckFrame batch={batch} actionBar={actionBar}>
      <Card>
        {sealedCount > 0 ? (
          <JarGroup recipeId={batch.recipeId} tone="success" icon="checkmark-circle" />
        ) : (
          <JarGroup recipeId={batch.recipeId} tone="danger" icon="close-circle" />
        )}
        <AppText variant="headline" isCentered>
          {summary}
        </AppText>
      </Card>
      {unsealedCount > 0 && <UnsealedJarAdvice batch={batch} unsealedCount={unsealedCount} />}
      {pantryItem && (
        <>
          <StorageCard pantryItem={pantryItem} />
          <NotificationPrompt />
        </>
      )}
    </SealCheckFrame>
  );
}
