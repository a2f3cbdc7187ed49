import { useTranslation } from 'react-i18next';
import SaveErrorBanner from '../../components/SaveErrorBanner';
import Screen from '../../components/Screen';
import { getRecipe } from '../../content';
import SessionMenu from './SessionMenu';
import StepBar from './StepBar';

/** The screen around a step. Its back button leaves the session active; it never changes the step. */
export default function StepFrame({ session, hasSaveFailed, actions, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(getRecipe(session.recipeId).name)}
      headerAction={<SessionMenu session={session} />}
      headerContent={<StepBar session={session} />}
      actionBar={
        <>
          <SaveErrorBanner isVisible={hasSaveFailed} />
          {actions}
        </>
      }
      {...screenProps}
    />
  );
}
