import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useJarsLeftText from '../../hooks/useJarsLeftText';
import useSaveAction from '../../hooks/useSaveAction';
import useServiceContext from '../../hooks/useServiceContext';
import { incrementJarsLeft } from '../../services/pantry';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import SaveErrorBanner from '../SaveErrorBanner';

/** Confirms "Use one". It has no timeout, so that a screen reader user can reach it. */
export default function UndoBar({ pantryItem, onUndone, onClose }) {
  const { t } = useTranslation();
  const serviceContext = useServiceContext();
  const { save, hasSaveFailed } = useSaveAction(async () => {
    await incrementJarsLeft(serviceContext, { pantryItemId: pantryItem.id });
    onUndone();
  });
  const message = t('pantry.usedOne', { name: pantryItem.name });
  const jarsLeftText = useJarsLeftText(pantryItem);
  useAnnouncement(`${message}\n${jarsLeftText}`);

  return (
    <>
      <SaveErrorBanner isVisible={hasSaveFailed} />
      <View style={styles.bar}>
        <View style={styles.text}>
          <AppText variant="detailStrong">{message}</AppText>
          <AppText variant="detail" color="secondaryText">
            {jarsLeftText}
          </AppText>
        </View>
        <View style={styles.buttons}>
          <Button label={t('pantry.undo')} isCompact onPress={save} />
          <IconButton
            icon="close"
            label={t('common.close')}
            color="secondaryText"
            onPress={onClose}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
  text: { flexGrow: 1, flexBasis: 160 },
  buttons: { flexDirection: 'row', marginStart: 'auto', marginEnd: -spacing.gap },
});
