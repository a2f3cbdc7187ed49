import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import usePlatform from '../hooks/usePlatform';
import { spacing } from '../theme';
import AppText from './AppText';
import Banner from './Banner';
import Button from './Button';

export default function SourceLink({ citation, url }) {
  const { t } = useTranslation();
  const { connectivity, linking } = usePlatform();
  const [isConnected, setIsConnected] = useState(true);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  useEffect(() => connectivity.subscribeToConnection(setIsConnected), [connectivity]);

  async function handleOpenPress() {
    try {
      await linking.openUrl(url);
      setHasOpenFailed(false);
    } catch {
      setHasOpenFailed(true);
    }
  }

  return (
    <View style={styles.container}>
      <AppText variant="detail" color="secondaryText" selectable>
        {citation}
      </AppText>
      {isConnected ? (
        <Button
          role="link"
          variant="secondary"
          icon="open-outline"
          label={t('common.source.open')}
          isCompact
          onPress={handleOpenPress}
        />
      ) : (
        <Banner icon="cloud-offline-outline" message={t('common.source.offline')} />
      )}
      {hasOpenFailed && <Banner tone="warning" message={t('common.source.failed')} isAnnounced />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap },
});
