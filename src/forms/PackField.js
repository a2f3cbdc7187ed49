import { useTranslation } from 'react-i18next';
import SegmentedControl from '../components/SegmentedControl';

/** Offers the packs that `recipe` has. `value` may be null. */
export default function PackField({ recipe, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.pack.label')}
      options={recipe.packs.map((pack) => ({ value: pack, label: t(`common.pack.${pack}`) }))}
      hint={value && t(`common.pack.${value}Hint`)}
      value={value}
      onChange={onChange}
      {...fieldProps}
    />
  );
}
