import { StyleSheet, View } from 'react-native';
import useContentWidth from '../hooks/useContentWidth';
import useIsLargeText from '../hooks/useIsLargeText';
import { spacing } from '../theme';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

// Below this content width, a long one-word title in the card title size breaks inside the word.
const MIN_WIDTH_FOR_CARD_TITLE = 320;

export default function QuickLink({ icon, title, detail, onPress }) {
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  const titleVariant = useContentWidth() < MIN_WIDTH_FOR_CARD_TITLE ? 'bodyStrong' : 'cardTitle';
  return (
    <Card
      aria-label={title}
      accessibilityHint={detail}
      style={[styles.card, { flexBasis }]}
      onPress={onPress}
    >
      <IconTile icon={icon} />
      <View>
        <AppText variant={titleVariant}>{title}</AppText>
        <AppText variant="detail" color="secondaryText" style={styles.detail}>
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingEnd: spacing.small },
  // Reserves the line while the count loads.
  detail: { minHeight: 20 },
});
