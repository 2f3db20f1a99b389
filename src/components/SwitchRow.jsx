import {Switch} from 'react-native';
import {useTheme} from '../theme';
import ListRow from './ListRow';

export default function SwitchRow({title, value, onChange, ...rowProps}) {
  const {colors} = useTheme();
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          trackColor={{false: colors.inputBorder, true: colors.success}}
          ios_backgroundColor={colors.inputBorder}
          thumbColor={colors.paper}
          activeThumbColor={colors.paper}
        />
      }
      {...rowProps}
    />
  );
}
