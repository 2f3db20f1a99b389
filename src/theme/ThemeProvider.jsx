import {useColorScheme} from 'react-native';
import {useSelector} from 'react-redux';
import {ThemeContext, themes} from '.';

export default function ThemeProvider({children}) {
  const preference = useSelector(state => state.preferences.theme);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? deviceScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}
