import { useTranslation } from 'react-i18next';

import Chip from '../../../components/controls/Chip';
import ChipGrid from '../../../components/controls/ChipGrid';
import Sheet from '../../../components/overlay/Sheet';
import { useCloseOnce } from '../../../components/overlay/useCloseOnce';
import { useTitleInitials } from '../../../queries/titleQueries';

const LetterSheet = ({ libraryQuery, onJump, onClose }) => {
  const { t } = useTranslation();
  const closeWith = useCloseOnce(onClose);
  const initials = useTitleInitials(libraryQuery).data ?? [];

  return (
    <Sheet title={t('media.jumpTitle')} onClose={onClose}>
      <ChipGrid>
        {initials.map(({ initial, offset }) => (
          <Chip key={offset} label={initial} onPress={() => closeWith(() => onJump(offset))} />
        ))}
      </ChipGrid>
    </Sheet>
  );
};

export default LetterSheet;
