import CheckMark from './CheckMark';
import ListRow from './ListRow';

/** A ListRow that is a choice; `role` is "radio" or "checkbox". */
export default function ChoiceRow({role = 'radio', isChecked, ...rowProps}) {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} isRound={role === 'radio'} />}
      {...rowProps}
    />
  );
}
