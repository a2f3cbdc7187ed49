import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ResultCard from '../components/calculator/ResultCard';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import FormattersProvider from '../components/providers/FormattersProvider';
import Screen from '../components/Screen';
import { getRecipe } from '../content';
import { getJarSizes, getMethod } from '../domain/processSchedule';
import AltitudeForm from '../forms/AltitudeForm';
import GaugeField from '../forms/GaugeField';
import JarSizeField from '../forms/JarSizeField';
import PackField from '../forms/PackField';
import RecipePicker from '../forms/RecipePicker';
import useSettings from '../hooks/useSettings';

/** The last pack (raw) and the last jar size have the longest time, so they are the defaults. */
const keepOrSelectLast = (options, value) => (options.includes(value) ? value : options.at(-1));

export default function CalculatorScreen() {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const [recipeId, setRecipeId] = useState(null);
  const [selectedPack, setSelectedPack] = useState(null);
  const [selectedJarSize, setSelectedJarSize] = useState(null);
  const [gauge, setGauge] = useState(settings.gauge);
  const [{ altitudeFt, unit }, setAltitude] = useState(settings);

  const recipe = getRecipe(recipeId);
  const pack = keepOrSelectLast(recipe?.packs ?? [], selectedPack);
  const jarSizes = recipe ? getJarSizes(recipe, pack) : [];
  const jarSize = keepOrSelectLast(jarSizes, selectedJarSize);
  const lookup = { recipe, pack, jarSize, altitudeFt, gauge, dialErrorPsi: settings.dialErrorPsi };

  return (
    <FormattersProvider unit={unit}>
      <Screen title={t('home.calculator')}>
        {recipe ? (
          <ResultCard lookup={lookup} unit={unit} />
        ) : (
          <Card isFlush>
            <EmptyState title={t('calculator.emptyTitle')} message={t('calculator.emptyBody')} />
          </Card>
        )}
        <RecipePicker value={recipeId} onChange={setRecipeId} />
        <AltitudeForm initialValue={settings} onChange={setAltitude} />
        {recipe && (
          <>
            {getMethod(recipe) === 'pressure' && (
              <GaugeField isCompact value={gauge} onChange={setGauge} />
            )}
            <JarSizeField testedSizes={jarSizes} value={jarSize} onChange={setSelectedJarSize} />
            <PackField recipe={recipe} value={pack} onChange={setSelectedPack} />
          </>
        )}
      </Screen>
    </FormattersProvider>
  );
}
