import { useState } from 'react';
import GlossaryDialog from './GlossaryDialog';
import GlossaryText from './GlossaryText';

/** Takes `i18nKey`, `values` and AppText's props. Its glossary links open a definition in place. */
export default function RichText(props) {
  const [openTermId, setOpenTermId] = useState(null);
  return (
    <>
      <GlossaryText onTermPress={setOpenTermId} {...props} />
      {openTermId && (
        <GlossaryDialog
          termId={openTermId}
          onTermPress={setOpenTermId}
          onClose={() => setOpenTermId(null)}
        />
      )}
    </>
  );
}
