import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

const SINGLE_COLUMN_FONT_SCALE = 1.3;

export default function QuickLink({ icon, title, detail, onPress }) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale >= SINGLE_COLUMN_FONT_SCALE ? '100%' : '40%';
  return (
    <Card
      aria-label={title}
      accessibilityHint={detail}
      style={[styles.card, { flexBasis }]}
      onPress={onPress}
    >
      <IconTile icon={icon} />
      <View>
        <AppText variant="cardTitle">{title}</AppText>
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
