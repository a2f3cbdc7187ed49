import AppText from './AppText';
import Card from './Card';

export default function TitledCard({ title, children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <AppText role="heading" aria-level={2} variant="cardTitle">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
