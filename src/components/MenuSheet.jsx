import {useRef} from 'react';
import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * A sheet of `{label, subtitle, icon, isDestructive, disabled, onPress}` items;
 * falsy items are skipped. The chosen `onPress` runs after the sheet has closed.
 */
export default function MenuSheet({isOpen, title, items, onClose}) {
  const chosenItem = useRef(null);

  const handleClosed = () => {
    const item = chosenItem.current;
    chosenItem.current = null;
    item?.onPress();
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      onClosed={handleClosed}>
      {items.filter(Boolean).map((item, index) => (
        <ListRow
          key={index}
          title={item.label}
          subtitle={item.subtitle}
          icon={item.icon}
          color={item.isDestructive ? 'danger' : 'text'}
          disabled={item.disabled}
          trailing={null}
          onPress={() => {
            chosenItem.current = item;
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
