import Banner from '../Banner';
import RichText from '../RichText';

/** The warning for a batch that has no recorded process. */
export default function UnknownProcessBanner() {
  return (
    <Banner tone="warning">
      <RichText i18nKey="pastBatch.safety" variant="label" color="warningText" />
    </Banner>
  );
}
