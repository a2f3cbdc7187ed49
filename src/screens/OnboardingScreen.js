import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../components/AppText';
import AppLogo from '../components/artwork/AppLogo';
import ShelfArtwork from '../components/artwork/ShelfArtwork';
import Button from '../components/Button';
import FeatureRow from '../components/FeatureRow';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import { APP_NAME } from '../domain/appName';
import { spacing } from '../theme';

const TWO_SHELF_MIN_HEIGHT = 820;

const UPPER_SHELF_JARS = [
  { recipeId: 'strawberry-jam', size: 64 },
  { recipeId: 'green-beans', size: 88 },
  { recipeId: 'peaches', size: 104 },
  { recipeId: 'tomatoes-whole-in-water', size: 88 },
  { recipeId: 'corn-whole-kernel', size: 64 },
];
const LOWER_SHELF_JARS = [
  { recipeId: 'carrots', size: 88 },
  { recipeId: 'berries-whole', size: 72 },
  { recipeId: 'bread-and-butter-pickles', size: 88 },
  { recipeId: 'pears', size: 72 },
  { recipeId: 'cherries-whole', size: 88 },
];

const FEATURES = [
  { name: 'times', icon: 'speedometer-outline' },
  { name: 'guide', icon: 'timer-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
];

export default function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();

  return (
    <Screen
      title={APP_NAME}
      hasBackButton={false}
      headerLogo={<AppLogo size={42} />}
      headerAction={
        <IconButton
          icon="language"
          label={t('language.title')}
          color="onHeader"
          onPress={() => navigation.navigate('LanguagePicker')}
        />
      }
      headerContent={
        <View>
          <ShelfArtwork jars={UPPER_SHELF_JARS} />
          {height / fontScale >= TWO_SHELF_MIN_HEIGHT && <ShelfArtwork jars={LOWER_SHELF_JARS} />}
        </View>
      }
      actionBar={
        <>
          <Button
            label={t('onboarding.start')}
            onPress={() => navigation.navigate('OnboardingSafety')}
          />
          <Button
            variant="text"
            label={t('settings.restore')}
            isCompact
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <View style={styles.content}>
        <AppText variant="screenTitle">{t('onboarding.headline')}</AppText>
        {FEATURES.map(({ name, icon }) => (
          <FeatureRow
            key={name}
            icon={icon}
            title={t(`onboarding.features.${name}.title`)}
            body={t(`onboarding.features.${name}.body`)}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.tiny,
  },
});
