import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import AbandonSessionDialog from '../../components/session/AbandonSessionDialog';
import TopOverlay from '../../components/TopOverlay';
import useAbandonSession from '../../hooks/useAbandonSession';
import { columnStyle, sizes, spacing, useTheme } from '../../theme';

export default function SessionMenu({ session }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { abandon, isSaving, hasSaveFailed } = useAbandonSession(session);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  function openTroubleshooting() {
    closeOverlay();
    navigation.navigate('Troubleshooting');
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.moreOptions')}
        color="onHeader"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <TopOverlay label={t('common.moreOptions')} onClose={closeOverlay}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
            onPress={closeOverlay}
          />
          <View style={[styles.column, { marginTop: insets.top + sizes.control }]}>
            <Card isFlush style={styles.menu}>
              <ListRow
                icon="help-buoy-outline"
                label={t('home.troubleshooting')}
                endIcon={null}
                onPress={openTroubleshooting}
              />
              <ListRow
                icon="close-circle-outline"
                label={t('session.abandon.action')}
                endIcon={null}
                isDestructive
                onPress={() => setOverlay('abandon')}
              />
            </Card>
          </View>
        </TopOverlay>
      )}
      {overlay === 'abandon' && (
        <AbandonSessionDialog
          session={session}
          title={t('session.abandon.title')}
          message={t('session.abandon.body')}
          abandonLabel={t('session.abandon.action')}
          isSaving={isSaving}
          hasSaveFailed={hasSaveFailed}
          onAbandon={() => abandon()}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { ...columnStyle, paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
  menu: { width: 280, maxWidth: '100%', alignSelf: 'flex-end', paddingVertical: spacing.tiny },
});
