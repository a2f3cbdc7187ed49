import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import Button from '../Button';
import DetailRow from '../DetailRow';
import RichText from '../RichText';
import TitledCard from '../TitledCard';

// USDA Complete Guide to Home Canning (2015), pp. 1-6 and 1-26.
const STORAGE_TEMPERATURE = { amount: 50, maxAmount: 70, unit: 'fahrenheit' };

export default function StorageCard({ pantryItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatJarCount, formatQuantity } = useFormatters();
  const { id: pantryItemId, jarsLeft, jarSize, location, bestBy } = pantryItem;

  return (
    <TitledCard title={t('batch.inPantry')} stripeColor="success">
      <RichText
        i18nKey="sealCheck.storage"
        values={{ temperature: formatQuantity(STORAGE_TEMPERATURE) }}
      />
      <DetailRow label={t('pantry.item.jarsLeft')} value={formatJarCount(jarsLeft, jarSize)} />
      <DetailRow label={t('pantry.location')} value={location || t('pantry.noLocation')} />
      <DetailRow label={t('pantry.item.bestBy')} value={formatDate(bestBy)} />
      <Button
        variant="secondary"
        label={t('common.change')}
        isCompact
        onPress={() => navigation.navigate('PantryItem', { pantryItemId })}
      />
    </TitledCard>
  );
}
