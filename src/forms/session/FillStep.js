import { useTranslation } from 'react-i18next';
import HeadspaceCard from '../../components/recipe/HeadspaceCard';
import RecipeCautions from '../../components/recipe/RecipeCautions';
import RecipePreparation from '../../components/recipe/RecipePreparation';
import RichText from '../../components/RichText';
import SectionHeading from '../../components/SectionHeading';
import TitledCard from '../../components/TitledCard';
import { getFillChecks, isStepAnswered } from '../../domain/session/checklists';
import {
  getPreheatTemperature,
  PRESSURE_CANNER_WATER_DEPTH,
} from '../../domain/session/preparation';
import useFormatters from '../../hooks/useFormatters';
import useSessionAction from '../../hooks/useSessionAction';
import SessionCheckbox from './SessionCheckbox';
import StepFrame from './StepFrame';
import StepNavigation from './StepNavigation';

export default function FillStep({ session, recipe }) {
  const { t } = useTranslation();
  const { formatValues } = useFormatters();
  const { dispatch, hasSaveFailed } = useSessionAction(session);
  const translateText = ({ key, values }) => t(key, formatValues(values));
  const cannerValues = formatValues({
    depth: PRESSURE_CANNER_WATER_DEPTH,
    temperature: getPreheatTemperature(session.pack),
  });

  const actions = (
    <StepNavigation
      canContinue={isStepAnswered(session, recipe)}
      hint={t('session.tickAll')}
      onBack={() => dispatch('goBack')}
      onContinue={() => dispatch('goForward')}
    />
  );

  return (
    <StepFrame session={session} hasSaveFailed={hasSaveFailed} actions={actions}>
      <TitledCard title={t('session.fill.cannerTitle')} stripeColor="info">
        <RichText variant="step" i18nKey={`session.fill.${session.method}`} values={cannerValues} />
      </TitledCard>
      <RecipeCautions recipe={recipe} />
      <RecipePreparation recipe={recipe} pack={session.pack} altitudeFt={session.altitudeFt} />
      <HeadspaceCard recipe={recipe} />
      <SectionHeading title={t('session.fill.checksTitle')} />
      {getFillChecks(session, recipe).map((check) => (
        <SessionCheckbox
          key={check.id}
          session={session}
          checkId={check.id}
          dispatch={dispatch}
          label={translateText(check)}
          detail={check.detail && translateText(check.detail)}
        />
      ))}
    </StepFrame>
  );
}
