import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** Whether the window is small for its text: a small phone, or a large text size. */
export default function useWindowSizeClass() {
  const {width, height, fontScale} = useWindowDimensions();
  const textScale = Math.max(fontScale, 1);
  return {
    isNarrow: width / textScale < MIN_REGULAR_WIDTH,
    isShort: height / textScale < MIN_REGULAR_HEIGHT,
  };
}
