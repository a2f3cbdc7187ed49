import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { recipes } from '../content';
import useFormatters from '../hooks/useFormatters';
import { spacing } from '../theme';
import Card from './Card';
import ListRow from './ListRow';
import QuickLink from './QuickLink';

/** `totals` is undefined while it loads. */
export default function HomeLinks({ totals }) {
  const { t } = useTranslation();
  const { formatJarCount } = useFormatters();
  const navigation = useNavigation();

  return (
    <>
      <View style={styles.quickLinks}>
        <QuickLink
          icon="book-outline"
          title={t('home.recipes')}
          detail={t('home.recipeCount', { count: recipes.length })}
          onPress={() => navigation.navigate('Recipes')}
        />
        <QuickLink
          icon="calculator-outline"
          title={t('home.calculator')}
          detail={t('home.calculatorDetail')}
          onPress={() => navigation.navigate('Calculator')}
        />
        <QuickLink
          icon="journal-outline"
          title={t('home.journal')}
          detail={totals && t('common.batchCount', { count: totals.batchCount })}
          onPress={() => navigation.navigate('Journal')}
        />
        <QuickLink
          icon="file-tray-stacked-outline"
          title={t('home.pantry')}
          detail={totals && formatJarCount(totals.jarCount)}
          onPress={() => navigation.navigate('Pantry')}
        />
      </View>
      <Card isFlush>
        <ListRow
          icon="help-buoy-outline"
          label={t('home.troubleshooting')}
          onPress={() => navigation.navigate('Troubleshooting')}
        />
        <ListRow
          icon="text-outline"
          label={t('home.glossary')}
          onPress={() => navigation.navigate('Glossary')}
        />
        <ListRow
          icon="qr-code-outline"
          label={t('home.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  quickLinks: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});
