import {SaveFormat} from 'expo-image-manipulator';
import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import SignatureCanvas from 'react-native-signature-canvas';
import {
  countStrokePoints,
  fitStrokes,
  MAX_SIGNATURE_SIZE,
  MIN_POINT_DISTANCE,
  SIGNATURE_INK_COLOR,
} from '../utils/signature';
import {removePath} from './files';
import {withResizedImage} from './resizedImage';

// A change of this style or of the pen reloads the page, which erases the drawing.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none; box-shadow: none; bottom: 0;
  }
  .m-signature-pad--footer {display: none}
`;

function reduceSignature(croppedDataUri) {
  return withResizedImage(croppedDataUri, MAX_SIGNATURE_SIZE, async image => {
    const {uri, base64} = await image.saveAsync({
      format: SaveFormat.PNG,
      base64: true,
    });
    await removePath(uri);
    return `data:image/png;base64,${base64}`;
  });
}

export default function SignaturePad({ref, onChange}) {
  const canvasRef = useRef(null);
  const strokesRef = useRef([]);
  // Identifies the newest drawing, so that the image of an older one is dropped.
  const revisionRef = useRef(0);

  function resetSignature() {
    strokesRef.current = [];
    revisionRef.current += 1;
    onChange(null);
  }

  useImperativeHandle(ref, () => ({
    clear() {
      canvasRef.current.clearSignature();
      resetSignature();
    },
  }));

  // The page answers in order: first `onGetData`, then `onOK`.
  function handleStrokeEnd() {
    canvasRef.current.getData();
    canvasRef.current.readSignature();
  }

  function handleStrokes(json) {
    strokesRef.current = JSON.parse(json);
  }

  async function handleImage(croppedDataUri) {
    const pointCount = countStrokePoints(strokesRef.current);
    if (pointCount === 0) {
      return;
    }
    const revision = ++revisionRef.current;
    const dataUri = await reduceSignature(croppedDataUri);
    if (revision === revisionRef.current) {
      onChange({dataUri, pointCount});
    }
  }

  function handleLayout({nativeEvent: {layout}}) {
    const fittedStrokes = fitStrokes(strokesRef.current, layout);
    if (fittedStrokes !== strokesRef.current) {
      canvasRef.current.fromData(fittedStrokes);
    }
  }

  return (
    <View testID="signature-pad" style={styles.pad} onLayout={handleLayout}>
      <SignatureCanvas
        ref={canvasRef}
        trimWhitespace
        nestedScrollEnabled
        penColor={SIGNATURE_INK_COLOR}
        minWidth={0.8}
        minDistance={MIN_POINT_DISTANCE}
        webStyle={WEB_STYLE}
        webviewProps={{
          onRenderProcessGone: () => canvasRef.current.reinitialize(),
        }}
        onEnd={handleStrokeEnd}
        onGetData={handleStrokes}
        onOK={handleImage}
        onClear={resetSignature}
        onLoadEnd={resetSignature}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {flex: 1, backgroundColor: 'white'},
});
