import {dialogStyles} from './dialogStyles';
import {readBlob, readDataUri} from './files';

function createElement(tagName, properties, style) {
  const element = Object.assign(document.createElement(tagName), properties);
  Object.assign(element.style, style);
  return element;
}

function createAttachment({dataUri, fileName, mimeType}) {
  return mimeType.startsWith('image/')
    ? createElement(
        'img',
        {src: dataUri, alt: fileName},
        {display: 'block', maxWidth: '100%', maxHeight: '35vh', margin: 'auto'},
      )
    : createElement('strong', {textContent: fileName});
}

/** Shows `item` in a look-alike of the system share sheet until it is closed. */
function showShareSheet(item) {
  const dialog = createElement(
    'dialog',
    {ariaLabel: 'Share sheet'},
    {...dialogStyles.dialog, marginBottom: '16px', overflowWrap: 'anywhere'},
  );
  dialog.append(
    item.dataUri ? createAttachment(item) : '',
    createElement('p', {textContent: item.message}, {whiteSpace: 'pre-wrap'}),
    createElement(
      'button',
      {textContent: 'Close', onclick: () => dialog.close()},
      {...dialogStyles.button, width: '100%'},
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => resolve(dialog.remove());
  });
}

export function createShareStandIn(preview) {
  function shareItem(item) {
    preview.sharedItems.push(item);
    return showShareSheet(item);
  }

  return {
    mayDropImageOrText: false,
    shareText: shareItem,
    async shareFile(file) {
      return shareItem({
        ...file,
        fileName: decodeURIComponent(file.path.split('/').pop()),
        dataUri: await readDataUri(await readBlob(file.path)),
      });
    },
  };
}
