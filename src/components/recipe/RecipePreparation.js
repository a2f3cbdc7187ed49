import { useTranslation } from 'react-i18next';
import { findSettingTemperature } from '../../domain/recipeTables';
import useFormatters from '../../hooks/useFormatters';
import Banner from '../Banner';
import ContentText from '../ContentText';
import NumberedList from '../NumberedList';
import TitledCard from '../TitledCard';
import IngredientsCard from './IngredientsCard';
import SyrupCard from './SyrupCard';

/** The ingredients, syrup and steps of `recipe` for `pack`. `packField` precedes the steps. */
export default function RecipePreparation({ recipe, pack, altitudeFt, packField }) {
  const { t } = useTranslation();
  const { formatAltitude, formatQuantity } = useFormatters();
  const steps = recipe.steps.filter((step) => !step.packs || step.packs.includes(pack));
  const settingTemperature = findSettingTemperature(recipe, altitudeFt);

  return (
    <>
      <IngredientsCard recipe={recipe} />
      {recipe.syrupIds.length > 0 && <SyrupCard syrupIds={recipe.syrupIds} />}
      <TitledCard title={t('recipeDetail.steps')}>
        {packField}
        <NumberedList>
          {steps.map((step, index) => (
            <ContentText key={index} variant="step" text={step} />
          ))}
        </NumberedList>
        {settingTemperature && (
          <Banner
            icon="thermometer-outline"
            message={t('recipeDetail.settingTemperature', {
              altitude: formatAltitude(settingTemperature.altitudeFt),
              temperature: formatQuantity({
                amount: settingTemperature.degreesF,
                unit: 'fahrenheit',
              }),
            })}
          />
        )}
      </TitledCard>
    </>
  );
}
