import Pdf from 'react-native-pdf';
import {convertToFileUri} from './fileUri';

export default function PdfViewer({path, style, onLoad, onError}) {
  return (
    <Pdf
      // Android's viewer can crash when its source changes while it draws.
      key={path}
      source={{uri: convertToFileUri(path)}}
      trustAllCerts={false}
      style={style}
      onLoadComplete={pageCount => onLoad?.(pageCount)}
      onError={onError}
    />
  );
}
