import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

/** `children` in large type, above an optional metric value and a caption. */
export default function Figure({ variant, metricText, caption, children, ...viewProps }) {
  return (
    <View accessible style={styles.figure} {...viewProps}>
      <AppText variant={variant}>{children}</AppText>
      {metricText && <AppText variant="detailStrong">{metricText}</AppText>}
      <AppText variant="detail" color="secondaryText">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
