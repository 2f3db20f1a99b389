import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import IconButton from './IconButton';
import MenuSheet from './MenuSheet';

/** A top bar's button with the MenuSheet that it opens. */
export default function MenuButton({title, items}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="header"
        icon={EllipsisHorizontalIcon}
        label={t('menu')}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        title={title}
        items={items}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
