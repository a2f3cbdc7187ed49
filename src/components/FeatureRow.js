import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import IconTile from './IconTile';

/** An icon tile beside a title and a paragraph. */
export default function FeatureRow({ icon, tone, title, body }) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="detail" color="secondaryText">
          {body}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  text: { flex: 1 },
});
