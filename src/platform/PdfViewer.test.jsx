import {render, screen} from '@testing-library/react-native';
import PdfViewer from './PdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

test('a percent sign in the path is encoded, because the viewer decodes it', () => {
  render(<PdfViewer path="/cache/100%.pdf" />);

  expect(screen.root.props.source).toEqual({uri: 'file:///cache/100%25.pdf'});
});
