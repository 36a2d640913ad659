import { useState } from 'react';

import OptionSheet from '../overlay/OptionSheet';
import ListRow from './ListRow';

/** A row that shows one of `choices` (`{ value, title, detail }`) and opens a sheet of them all. */
const ChoiceRow = ({ title, choices, value, onChange, ...rowProps }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={title}
        value={choices.find((choice) => choice.value === value)?.title}
        trailingIcon="chevron-forward"
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={choices.map((choice) => ({
            title: choice.title,
            detail: choice.detail,
            isSelected: choice.value === value,
            onPress: () => onChange(choice.value),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default ChoiceRow;
