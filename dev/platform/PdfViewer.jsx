import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {readBlob} from './files';

const A4_WIDTH_PIXELS = 794;
const GUTTER_PIXELS = 24;

/** Each child of the document's body is one page. */
export function countPages(html) {
  return new DOMParser().parseFromString(html, 'text/html').body.children
    .length;
}

function addPageStyle(html, viewerWidth) {
  const zoom = viewerWidth / (A4_WIDTH_PIXELS + 2 * GUTTER_PIXELS);
  const style = `<style>
    html {zoom: ${zoom}; scrollbar-width: none}
    html, html body {background: #c5cbd6}
    html body > * {
      box-sizing: border-box; width: 210mm; min-height: 297mm; padding: 36pt;
      margin: ${GUTTER_PIXELS}px auto; background: #fff;
      box-shadow: 0 2px 12px #0003;
    }
  </style>`;
  return html.replace('</head>', `${style}</head>`);
}

export default function PdfViewer({path, style, onLoad, onError}) {
  const [html, setHtml] = useState(null);
  const [width, setWidth] = useState(0);
  const handleError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    readBlob(path)
      .then(blob => blob.text())
      .then(setHtml, error => handleError(error));
  }, [path]);

  return (
    <View
      style={style}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {html !== null && width > 0 && (
        <iframe
          title="PDF"
          sandbox="allow-same-origin"
          srcDoc={addPageStyle(html, width)}
          style={frameStyle}
          onLoad={() => onLoad?.(countPages(html))}
        />
      )}
    </View>
  );
}

const frameStyle = {flex: 1, width: '100%', border: 'none'};
