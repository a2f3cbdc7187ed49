import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AltitudeSummary from '../components/AltitudeSummary';
import EnglishContent from '../components/EnglishContent';
import IconButton from '../components/IconButton';
import AnswerCard from '../components/recipe/AnswerCard';
import HeadspaceCard from '../components/recipe/HeadspaceCard';
import PublishedTablesCard from '../components/recipe/PublishedTablesCard';
import RecipeCautions from '../components/recipe/RecipeCautions';
import RecipePreparation from '../components/recipe/RecipePreparation';
import RestoredAltitudeBanner from '../components/RestoredAltitudeBanner';
import Screen from '../components/Screen';
import StartSessionButton from '../components/session/StartSessionButton';
import { getRecipe } from '../content';
import PackField from '../forms/PackField';
import useSettings from '../hooks/useSettings';
import { DEFAULT_LANGUAGE_TAG } from '../i18n/languages';

export default function RecipeDetailScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { altitudeFt, gauge, dialErrorPsi } = useSettings().settings;
  const [selectedPack, setSelectedPack] = useState(null);
  const [isEnglishShown, setIsEnglishShown] = useState(false);
  const recipe = getRecipe(route.params.recipeId);
  const pack = selectedPack ?? recipe.packs[0];
  const Content = isEnglishShown ? EnglishContent : Fragment;

  return (
    <Screen
      title={t(recipe.name, { lng: isEnglishShown ? DEFAULT_LANGUAGE_TAG : i18n.language })}
      headerAction={
        i18n.language !== DEFAULT_LANGUAGE_TAG && (
          <IconButton
            icon="language-outline"
            label={t(isEnglishShown ? 'recipeDetail.showTranslation' : 'recipeDetail.showEnglish')}
            color="onHeader"
            onPress={() => setIsEnglishShown(!isEnglishShown)}
          />
        )
      }
      headerContent={
        <AltitudeSummary
          altitudeFt={altitudeFt}
          gauge={gauge}
          onPress={() => navigation.navigate('Altitude')}
        />
      }
      actionBar={<StartSessionButton recipeId={recipe.id} choices={{ pack: selectedPack }} />}
    >
      <RestoredAltitudeBanner />
      <Content>
        <AnswerCard
          recipe={recipe}
          altitudeFt={altitudeFt}
          gauge={gauge}
          dialErrorPsi={dialErrorPsi}
        />
        <RecipeCautions recipe={recipe} />
        <RecipePreparation
          recipe={recipe}
          pack={pack}
          altitudeFt={altitudeFt}
          packField={
            recipe.packs.length > 1 && (
              <PackField recipe={recipe} value={pack} onChange={setSelectedPack} />
            )
          }
        />
        <HeadspaceCard recipe={recipe} />
        <PublishedTablesCard recipe={recipe} altitudeFt={altitudeFt} />
      </Content>
    </Screen>
  );
}
