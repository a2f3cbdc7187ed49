import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { glossaryTerms } from '../content';
import { useTheme } from '../theme';
import AppText from './AppText';

function GlossaryLink({ termId, onTermPress, children }) {
  const { colors, typography } = useTheme();
  const { fontFamily, fontWeight } = typography.bodyMedium;
  return (
    <Text
      role="link"
      style={[styles.link, { color: colors.primary, fontFamily, fontWeight }]}
      onPress={() => onTermPress(termId)}
    >
      {children}
    </Text>
  );
}

/** Translates `i18nKey` and turns its glossary tags into links. `values` must not hold user text. */
export default function GlossaryText({ i18nKey, values, onTermPress, ...textProps }) {
  const { t } = useTranslation();
  const links = Object.fromEntries(
    glossaryTerms.map(({ id }) => [
      id,
      <GlossaryLink key={id} termId={id} onTermPress={onTermPress} />,
    ]),
  );
  return (
    <AppText {...textProps}>
      <Trans t={t} i18nKey={i18nKey} values={values} components={links} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
