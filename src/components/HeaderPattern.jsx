import {memo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {useTheme} from '../theme';

// Line drawings on a 24-point grid.
const DRAWINGS = {
  bus: 'M3 6h15l3 5v6H3zM3 11h18M8 6v5M13 6v5M5.5 17a2 2 0 0 0 4 0M14.5 17a2 2 0 0 0 4 0',
  book: 'M12 6C9.5 4 6 4 3 5v13c3-1 6.5-1 9 1 2.5-2 6-2 9-1V5c-3-1-6.5-1-9 1zv13',
  sun: 'M8 12a4 4 0 1 0 8 0 4 4 0 1 0-8 0M12 2v3M12 19v3M2 12h3M19 12h3M5 5l2 2M17 17l2 2M5 19l2-2M17 7l2-2',
  flag: 'M5 22V3M5 4c5-3 8 3 14 0v9c-6 3-9-3-14 0',
  pencil: 'M4 20l1-5L16 4l4 4L9 19zM14 6l4 4M5 15l4 4',
  plane: 'M2 11l20-8-6 18-5-7zM22 3L11 14v6l2.5-2.5',
  tree: 'M12 2l5 7h-3l5 8H5l5-8H7zM12 17v5',
  ball: 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0M5.5 6c4 3 4 9 0 12M18.5 6c-4 3-4 9 0 12',
  note: 'M9 18V5l11-2v13M9 18a2.5 2.5 0 1 1-5 0 2.5 2.5 0 1 1 5 0M20 16a2.5 2.5 0 1 1-5 0 2.5 2.5 0 1 1 5 0',
  camera: 'M3 8h4l2-3h6l2 3h4v11H3zM8.5 13a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0',
  kite: 'M14 2l7 6-9 9-4-10zM8 7l13 1M14 2l-2 15c-1 4-5 1-7 5',
};
const PATHS = Object.values(DRAWINGS);
const CELL_SIZE = 48;
const ROTATIONS = [-14, 9, -5, 16];

/** Faint drawings that fill the top `rowCount` rows of a header. */
function HeaderPattern({rowCount}) {
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const columnCount = Math.ceil(width / CELL_SIZE) + 1;
  const cells = Array.from({length: rowCount * columnCount}, (_, index) => {
    const row = Math.floor(index / columnCount);
    const column = index % columnCount;
    const x = (column - (row % 2) / 2) * CELL_SIZE + 8;
    const y = row * CELL_SIZE - 4;
    const rotation = ROTATIONS[(row + column) % ROTATIONS.length];
    return (
      <Path
        key={index}
        d={PATHS[(row * 4 + column) % PATHS.length]}
        transform={`translate(${x} ${y}) rotate(${rotation} 12 12)`}
      />
    );
  });
  return (
    <Svg
      aria-hidden
      width={width}
      height={rowCount * CELL_SIZE}
      style={styles.pattern}>
      <G
        fill="none"
        stroke={colors.onHeader}
        strokeOpacity={0.08}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeLinejoin="round">
        {cells}
      </G>
    </Svg>
  );
}

export default memo(HeaderPattern);

const styles = StyleSheet.create({
  pattern: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
