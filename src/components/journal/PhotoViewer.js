import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, PanResponder, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useAnnouncement from '../../hooks/useAnnouncement';
import useReducedMotion from '../../hooks/useReducedMotion';
import useSaveAction from '../../hooks/useSaveAction';
import { columnStyle, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import DirectionView from '../DirectionView';
import IconButton from '../IconButton';
import PhotoImage from '../PhotoImage';
import SaveErrorBanner from '../SaveErrorBanner';

const MIN_SWIPE_DISTANCE = 60;

// Not a Dialog: iOS cannot dismiss two stacked modals in one render.
function DeleteConfirmation({ onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { save, isSaving, hasSaveFailed } = useSaveAction(onConfirm);
  const question = t('batch.photos.deleteQuestion');
  useAnnouncement(question);
  return (
    <Card style={styles.fill}>
      <AppText variant="cardTitle">{question}</AppText>
      <SaveErrorBanner isVisible={hasSaveFailed} />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button variant="danger" label={t('common.delete')} isBusy={isSaving} onPress={save} />
      </ButtonRow>
    </Card>
  );
}

/** Shows `photos[index]` full screen under `title`. `onDelete(photo)` is a write. */
export default function PhotoViewer({ title, photos, index, onIndexChange, onDelete, onClose }) {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const insets = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  const [isConfirming, setIsConfirming] = useState(false);

  const swipeResponder = PanResponder.create({
    onStartShouldSetPanResponder: () => !isConfirming,
    onPanResponderRelease(_event, { dx }) {
      const nextIndex = index + Math.sign(isRtl ? dx : -dx);
      if (Math.abs(dx) >= MIN_SWIPE_DISTANCE && photos[nextIndex]) onIndexChange(nextIndex);
    },
  });
  const frameStyle = {
    backgroundColor: colors.ink,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  return (
    <Modal
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <DirectionView style={[styles.fill, frameStyle]} onAccessibilityEscape={onClose}>
        <View style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} color="paper" onPress={onClose} />
          <AppText role="heading" variant="bodyStrong" color="paper" isCentered style={styles.fill}>
            {title}
          </AppText>
          <IconButton
            icon="trash-outline"
            label={t('batch.photos.delete')}
            color="paper"
            onPress={() => setIsConfirming(true)}
          />
        </View>
        <View style={styles.fill} {...swipeResponder.panHandlers}>
          <PhotoImage
            key={photos[index].id}
            photo={photos[index]}
            resizeMode="contain"
            style={styles.fill}
          />
        </View>
        <View style={styles.bar}>
          {isConfirming ? (
            <DeleteConfirmation
              onConfirm={() => onDelete(photos[index])}
              onCancel={() => setIsConfirming(false)}
            />
          ) : (
            <>
              <IconButton
                icon="chevron-back"
                label={t('batch.photos.previous')}
                color="paper"
                isDisabled={index === 0}
                onPress={() => onIndexChange(index - 1)}
              />
              <IconButton
                icon="chevron-forward"
                label={t('batch.photos.next')}
                color="paper"
                isDisabled={index === photos.length - 1}
                onPress={() => onIndexChange(index + 1)}
              />
            </>
          )}
        </View>
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    ...columnStyle,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.small,
  },
});
