import { useTranslation } from 'react-i18next';
import { glossaryTerms } from '../content';
import useFormatters from '../hooks/useFormatters';
import Button from './Button';
import Dialog from './Dialog';
import GlossaryText from './GlossaryText';

export default function GlossaryDialog({ termId, onTermPress, onClose }) {
  const { t } = useTranslation();
  const { formatValues } = useFormatters();
  const { name, definition } = glossaryTerms.find(({ id }) => id === termId);
  return (
    <Dialog
      title={t(name)}
      actions={<Button variant="secondary" label={t('common.close')} onPress={onClose} />}
      onClose={onClose}
    >
      <GlossaryText
        variant="step"
        i18nKey={definition.key}
        values={formatValues(definition.values)}
        onTermPress={onTermPress}
      />
    </Dialog>
  );
}
