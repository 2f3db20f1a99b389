import {Switch} from 'react-native';
import {useTheme} from '../theme';
import ListRow from './ListRow';

/** The whole row toggles, because the system's switch is under 44 points high. */
export default function SwitchRow({title, value, onChange, ...rowProps}) {
  const {colors} = useTheme();
  return (
    <ListRow
      title={title}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          trackColor={{false: colors.inputBorder, true: colors.success}}
          ios_backgroundColor={colors.inputBorder}
          thumbColor={colors.paper}
        />
      }
      {...rowProps}
    />
  );
}
