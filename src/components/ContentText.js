import useFormatters from '../hooks/useFormatters';
import RichText from './RichText';

/** Renders a content text, `{ key, values }`, whose values are quantities. */
export default function ContentText({ text, ...textProps }) {
  const { formatValues } = useFormatters();
  return <RichText i18nKey={text.key} values={formatValues(text.values)} {...textProps} />;
}
