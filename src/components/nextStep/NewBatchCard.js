import { useTranslation } from 'react-i18next';
import NextStepLayout from './NextStepLayout';

const ARTWORK_RECIPE_ID = 'strawberry-jam';

export default function NewBatchCard({ isFirstBatch }) {
  const { t } = useTranslation();
  return (
    <NextStepLayout
      stripeColor="success"
      recipeId={ARTWORK_RECIPE_ID}
      title={t(isFirstBatch ? 'nextStep.firstBatch' : 'nextStep.nextBatch')}
      detail={t(isFirstBatch ? 'nextStep.firstBatchDetail' : 'nextStep.nextBatchDetail')}
      actionLabel={t('common.chooseRecipe')}
      route={{ name: 'Recipes' }}
    />
  );
}
