import {useMemo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {buildQrCodePath} from '../utils/qrCode';

/** The parent supplies the light background and the quiet zone. */
export default function QrCode({value, size, color}) {
  const {path, moduleCount} = useMemo(() => buildQrCodePath(value), [value]);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Path d={path} fill={color} />
    </Svg>
  );
}
