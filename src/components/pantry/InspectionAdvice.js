import Banner from '../Banner';
import RichText from '../RichText';

export default function InspectionAdvice() {
  return (
    <Banner icon="eye-outline">
      <RichText i18nKey="pantry.advice" variant="label" color="infoText" />
    </Banner>
  );
}
