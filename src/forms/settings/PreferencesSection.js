import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import NumberStepper from '../../components/NumberStepper';
import SectionHeading from '../../components/SectionHeading';
import SegmentedControl from '../../components/SegmentedControl';
import { ALTITUDE_UNITS } from '../../domain/altitude';
import { MAX_SHELF_LIFE_MONTHS, MIN_SHELF_LIFE_MONTHS } from '../../domain/limits';
import useFormatters from '../../hooks/useFormatters';
import useSettings from '../../hooks/useSettings';
import { getLanguage } from '../../i18n/languages';

const THEME_NAMES = ['system', 'light', 'dark'];

/** `onChange` receives the changed settings field, such as `{ theme: 'dark' }`. */
export default function PreferencesSection({ onChange }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormatters();
  const { settings } = useSettings();

  return (
    <>
      <SectionHeading title={t('settings.preferences')} />
      <Card>
        <SegmentedControl
          label={t('altitude.units')}
          options={ALTITUDE_UNITS.map((value) => ({
            value,
            label: t(`altitude.unitNames.${value}`),
          }))}
          value={settings.unit}
          hint={t('settings.unitsHint')}
          onChange={(unit) => onChange({ unit })}
        />
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_NAMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => onChange({ theme })}
        />
        <NumberStepper
          label={t('settings.shelfLife')}
          value={settings.shelfLifeMonths}
          valueText={formatQuantity({ amount: settings.shelfLifeMonths, unit: 'month' })}
          min={MIN_SHELF_LIFE_MONTHS}
          max={MAX_SHELF_LIFE_MONTHS}
          hint={t('settings.shelfLifeHint')}
          onChange={(shelfLifeMonths) => onChange({ shelfLifeMonths })}
        />
      </Card>
      <Card isFlush>
        <ListRow
          icon="language"
          label={t('language.title')}
          detail={getLanguage(i18n.language).name}
          onPress={() => navigation.navigate('LanguagePicker')}
        />
      </Card>
    </>
  );
}
