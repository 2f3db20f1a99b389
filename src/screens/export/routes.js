import ExportScreen from './ExportScreen';
import PdfPreviewScreen from './PdfPreviewScreen';

export default [
  {name: 'Export', component: ExportScreen},
  {name: 'PdfPreview', component: PdfPreviewScreen},
];
