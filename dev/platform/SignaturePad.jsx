import {useEffect, useEffectEvent, useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import CanvasPad from 'signature_pad';
import {
  countStrokePoints,
  fitStrokes,
  getCropGeometry,
  MIN_POINT_DISTANCE,
  SIGNATURE_INK_COLOR,
} from '../../src/utils/signature';
import {preventFling} from '../../web/form/preventFling';

function renderCroppedPng(strokes) {
  const {width, height, scale, offsetX, offsetY} = getCropGeometry(strokes);
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const pad = new CanvasPad(canvas, {backgroundColor: 'white'});
  canvas.getContext('2d').setTransform(scale, 0, 0, scale, offsetX, offsetY);
  pad.fromData(strokes, {clear: false});
  pad.off();
  return canvas.toDataURL('image/png');
}

export default function SignaturePad({ref, onChange}) {
  const canvasRef = useRef(null);
  const padRef = useRef(null);

  const handleStrokeEnd = useEffectEvent(strokes =>
    onChange({
      dataUri: renderCroppedPng(strokes),
      pointCount: countStrokePoints(strokes),
    }),
  );

  useEffect(() => {
    const pad = new CanvasPad(canvasRef.current, {
      penColor: SIGNATURE_INK_COLOR,
      minWidth: 0.8,
      minDistance: MIN_POINT_DISTANCE,
    });
    pad.addEventListener('endStroke', () => handleStrokeEnd(pad.toData()));
    preventFling(canvasRef.current);
    padRef.current = pad;
    return () => pad.off();
  }, []);

  useImperativeHandle(ref, () => ({
    clear() {
      padRef.current.clear();
      onChange(null);
    },
  }));

  function handleLayout({nativeEvent: {layout}}) {
    // A screen that another one covers has a size of zero.
    if (layout.width === 0 || !canvasRef.current) {
      return;
    }
    const canvas = canvasRef.current;
    canvas.width = layout.width * devicePixelRatio;
    canvas.height = layout.height * devicePixelRatio;
    canvas.getContext('2d').scale(devicePixelRatio, devicePixelRatio);
    padRef.current.fromData(fitStrokes(padRef.current.toData(), layout));
  }

  return (
    <View style={styles.pad} onLayout={handleLayout}>
      <canvas ref={canvasRef} data-testid="signature-pad" style={canvasStyle} />
    </View>
  );
}

const canvasStyle = {position: 'absolute', width: '100%', height: '100%'};

const styles = StyleSheet.create({
  pad: {flex: 1, backgroundColor: 'white'},
});
