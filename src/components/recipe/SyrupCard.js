import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { syrups } from '../../content';
import useFormatters from '../../hooks/useFormatters';
import SegmentedControl from '../SegmentedControl';
import Table from '../Table';
import TitledCard from '../TitledCard';

export default function SyrupCard({ syrupIds }) {
  const { t } = useTranslation();
  const { formatJarCount, formatQuantityParts } = useFormatters();
  const [load, setLoad] = useState('ninePintLoad');

  const rows = syrups
    .filter((syrup) => syrupIds.includes(syrup.id))
    .map((syrup) => ({
      cells: [
        { text: t(syrup.name) },
        formatQuantityParts(syrup[load].water),
        formatQuantityParts(syrup[load].sugar),
      ],
    }));

  return (
    <TitledCard title={t('recipeDetail.syrup.title')}>
      <SegmentedControl
        label={t('recipeDetail.syrup.load')}
        options={[
          { value: 'ninePintLoad', label: formatJarCount(9, 'pint') },
          { value: 'sevenQuartLoad', label: formatJarCount(7, 'quart') },
        ]}
        value={load}
        onChange={setLoad}
      />
      <Table
        headerCells={[
          { text: t('recipeDetail.syrup.strength') },
          { text: t('recipeDetail.syrup.water') },
          { text: t('recipeDetail.syrup.sugar') },
        ]}
        rows={rows}
      />
    </TitledCard>
  );
}
