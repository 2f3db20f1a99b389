import {act, fireEvent, render, screen} from '@testing-library/react-native';
import manipulator from 'expo-image-manipulator';
import {createRef} from 'react';
import BlobUtil from 'react-native-blob-util';
import SignaturePad from './SignaturePad';

jest.mock('react-native-blob-util', () =>
  require('../testing/nativeLibraryMocks').createBlobUtilMock(),
);
jest.mock('expo-image-manipulator', () =>
  require('../testing/nativeLibraryMocks').createImageManipulatorMock(),
);
// The real react-native-signature-canvas runs; the tests post its page's messages.
jest.mock('react-native-webview', () => ({
  WebView({ref, ...props}) {
    const {View} = require('react-native');
    require('react').useImperativeHandle(ref, () => ({
      injectJavaScript: mockInjectJavaScript,
    }));
    return <View testID="web-view" {...props} />;
  },
}));

const mockInjectJavaScript = jest.fn();
const onChange = jest.fn();
const ref = createRef();

const createStroke = pointCount => ({
  points: Array.from({length: pointCount}, (_, index) => ({
    x: 10 * index,
    y: 50,
  })),
});

function postMessage(data) {
  return act(async () =>
    screen.getByTestId('web-view').props.onMessage({nativeEvent: {data}}),
  );
}

async function drawStrokes(strokes) {
  await postMessage('END');
  await postMessage(JSON.stringify(strokes));
  await postMessage('data:image/png;base64,cropped');
}

async function saveImage({width, height}) {
  BlobUtil.contentByPath.set('/cache/signature.png', 'image');
  return {uri: 'file:///cache/signature.png', base64: `${width}x${height}`};
}

beforeEach(() => {
  jest.clearAllMocks();
  manipulator.decodedSize = {width: 960, height: 300};
  manipulator.saveImage.mockImplementation(saveImage);
  render(<SignaturePad ref={ref} onChange={onChange} />);
});

test('the end of a stroke asks the page for the points and then the image', async () => {
  await postMessage('END');

  expect(mockInjectJavaScript.mock.calls).toEqual([
    ['getData();true;'],
    ['readSignature();true;'],
  ]);
});

test('the page crops the image to its strokes', () => {
  expect(screen.getByTestId('web-view').props.source.html).toContain(
    'trimWhitespace = true',
  );
});

test('a drawing gives the points of all strokes and a PNG 480 px wide', async () => {
  await drawStrokes([createStroke(15), createStroke(10)]);

  expect(onChange).toHaveBeenLastCalledWith({
    dataUri: 'data:image/png;base64,480x150',
    pointCount: 25,
  });
});

test('no signature file stays in the cache', async () => {
  await drawStrokes([createStroke(25)]);

  expect(BlobUtil.contentByPath.size).toBe(0);
});

test('an image that is encoded after Clear is dropped', async () => {
  let finishSave;
  manipulator.saveImage.mockImplementation(
    size =>
      new Promise(resolve => (finishSave = () => resolve(saveImage(size)))),
  );
  await drawStrokes([createStroke(25)]);

  act(() => ref.current.clear());
  await act(async () => finishSave());

  expect(onChange.mock.calls).toEqual([[null]]);
});

test('an image that the page posts after Clear is dropped', async () => {
  await postMessage(JSON.stringify([createStroke(25)]));
  await postMessage('CLEAR');

  await postMessage('data:image/png;base64,cropped');

  expect(onChange.mock.calls).toEqual([[null]]);
});

test('a reload of the page, which erases the drawing, resets the signature', async () => {
  await drawStrokes([createStroke(25)]);

  fireEvent(screen.getByTestId('web-view'), 'loadEnd');

  expect(onChange).toHaveBeenLastCalledWith(null);
});

test('strokes are redrawn when the pad becomes too small for them', async () => {
  await drawStrokes([createStroke(25)]);

  fireEvent(screen.getByTestId('signature-pad'), 'layout', {
    nativeEvent: {layout: {width: 100, height: 100}},
  });

  expect(mockInjectJavaScript).toHaveBeenLastCalledWith(
    expect.stringMatching(/^fromData\(/),
  );
});
