import { useTranslation } from 'react-i18next';

import Chip from '../controls/Chip';
import ChipGrid from '../controls/ChipGrid';
import Sheet from '../overlay/Sheet';
import { useCloseOnce } from '../overlay/useCloseOnce';

/** Offers each `{ initial, offset }` of a long list, and calls `onJump(offset)`. */
const LetterSheet = ({ initials = [], onJump, onClose }) => {
  const { t } = useTranslation();
  const closeWith = useCloseOnce(onClose);

  return (
    <Sheet title={t('media.jumpTitle')} onClose={() => closeWith()}>
      <ChipGrid>
        {initials.map(({ initial, offset }) => (
          <Chip key={offset} label={initial} onPress={() => closeWith(() => onJump(offset))} />
        ))}
      </ChipGrid>
    </Sheet>
  );
};

export default LetterSheet;
