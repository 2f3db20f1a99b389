import Avatar from '../../components/Avatar';
import ListRow from '../../components/ListRow';
import {getInitials} from './names';

/** A ListRow that starts with the initials of `name`. */
export default function NameRow({name, ...rowProps}) {
  return (
    <ListRow
      title={name}
      leading={<Avatar text={getInitials(name)} />}
      {...rowProps}
    />
  );
}
