import { useTranslation } from 'react-i18next';
import Icon from './Icon';
import IconButton from './IconButton';
import InputBox from './InputBox';

const MAX_QUERY_LENGTH = 100;

/** A search box for a screen's `headerContent`. `label` is also its placeholder. */
export default function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  const clearButton = value !== '' && (
    <IconButton
      icon="close-circle"
      label={t('common.clearSearch')}
      color="secondaryText"
      onPress={() => onChangeText('')}
    />
  );
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      borderColor="card"
      focusBorderColor="success"
      startAccessory={<Icon name="search-outline" color="secondaryText" />}
      endAccessory={clearButton}
      onChangeText={onChangeText}
    />
  );
}
