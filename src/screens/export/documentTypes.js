import ClipboardDocumentCheckIcon from 'react-native-heroicons/outline/ClipboardDocumentCheckIcon';
import DocumentCheckIcon from 'react-native-heroicons/outline/DocumentCheckIcon';
import PrinterIcon from 'react-native-heroicons/outline/PrinterIcon';
import TableCellsIcon from 'react-native-heroicons/outline/TableCellsIcon';
import TruckIcon from 'react-native-heroicons/outline/TruckIcon';

/** The documents on offer, in display order, with the options that apply. */
export const DOCUMENT_TYPES = {
  signedForms: {icon: DocumentCheckIcon, hasOptions: true},
  attendanceList: {
    icon: ClipboardDocumentCheckIcon,
    hasOptions: true,
    isList: true,
  },
  busList: {icon: TruckIcon, hasOptions: true, isList: true},
  blankForm: {icon: PrinterIcon},
  spreadsheet: {icon: TableCellsIcon},
};
