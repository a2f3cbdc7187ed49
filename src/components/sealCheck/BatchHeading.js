import useFormatters from '../../hooks/useFormatters';
import AppText from '../AppText';

export default function BatchHeading({ batch }) {
  const { formatJarCount } = useFormatters();
  // The lot tells apart two loads of one food that cool side by side.
  const parts = [batch.name, formatJarCount(batch.jarCount, batch.jarSize), batch.lot];
  return (
    <AppText role="heading" aria-level={2} variant="cardTitle">
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}
