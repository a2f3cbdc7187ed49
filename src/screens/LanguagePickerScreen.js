import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/Banner';
import NoMatchState from '../components/NoMatchState';
import RadioRow from '../components/RadioRow';
import SaveErrorBanner from '../components/SaveErrorBanner';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import { matchesSearchQuery } from '../domain/searchText';
import useSaveAction from '../hooks/useSaveAction';
import useSettings from '../hooks/useSettings';
import { LANGUAGES } from '../i18n/languages';
import { spacing } from '../theme';

export default function LanguagePickerScreen({ navigation }) {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  const [query, setQuery] = useState('');
  const options = [{ tag: null, name: t('language.system') }, ...LANGUAGES].filter(
    ({ name, englishName = '' }) => matchesSearchQuery(`${name} ${englishName}`, query),
  );

  const { save, hasSaveFailed } = useSaveAction(async (locale) => {
    await updateSettings({ locale });
    navigation.goBack();
  });

  return (
    <Screen
      title={t('language.title')}
      headerContent={
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      }
      actionBar={hasSaveFailed && <SaveErrorBanner isVisible />}
    >
      <Banner icon="language-outline" message={t('language.machineTranslated')} />
      <View role="radiogroup" aria-label={t('language.title')} style={styles.options}>
        {options.map(({ tag, name, englishName }) => (
          <RadioRow
            key={name}
            label={name}
            detail={englishName}
            isSelected={tag === settings.locale}
            onPress={() => save(tag)}
          />
        ))}
      </View>
      {options.length === 0 && <NoMatchState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.small },
});
