import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import useServiceContext from '../hooks/useServiceContext';
import { getPhotoUri } from '../services/photos';
import { spacing, useTheme } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

/** A stored photo, or a placeholder if its file cannot be shown. `style` sets the size. */
export default function PhotoImage({ photo, resizeMode = 'cover', style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const uri = getPhotoUri(useServiceContext(), photo);
  const [failedUri, setFailedUri] = useState(null);

  if (failedUri === uri) {
    return (
      <View style={[styles.placeholder, { backgroundColor: colors.muted }, style]}>
        <Icon name="image-outline" size={28} color="secondaryText" />
        <AppText variant="caption" color="secondaryText" isCentered>
          {t('photo.missing')}
        </AppText>
      </View>
    );
  }
  return (
    <Image
      testID="photo-image"
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode={resizeMode}
      style={style}
      onError={() => setFailedUri(uri)}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', padding: spacing.tiny },
});
