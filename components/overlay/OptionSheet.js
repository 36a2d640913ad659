import ListRow from '../controls/ListRow';
import Sheet from './Sheet';
import { useCloseOnce } from './useCloseOnce';

/**
 * A menu of actions, or a choice of one value. Each of `options` is a set of ListRow props, with
 * `isSelected` in a choice; a falsy entry is skipped. Pressing one closes the sheet.
 */
const OptionSheet = ({ title, options, onClose }) => {
  const closeWith = useCloseOnce(onClose);

  return (
    <Sheet title={title} onClose={() => closeWith()}>
      {options.filter(Boolean).map(({ isSelected, onPress, ...rowProps }, index) => (
        <ListRow
          key={index}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          isPreferred={isSelected}
          trailingIcon={isSelected ? 'checkmark' : undefined}
          onPress={() => closeWith(onPress)}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
};

export default OptionSheet;
