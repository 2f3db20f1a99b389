import {joinParts} from '../utils/formatting';
import {listCheckRows} from './checksBox';
import {createRow, createText} from './layout/rows';
import {listAttendanceColumns, listBusColumns} from './listColumns';
import {listMastheadItems, createPaginator, renderDocument} from './pages';
import {
  groupByClass,
  groupByTransport,
  isOnAttendanceList,
  isOnBusList,
} from './participants';

/**
 * @typedef {object} ListData
 * @property {object} event
 * @property {object[]} participants In name order, whatever their consent.
 * @property {object[]} [questions] Those to print as extra columns.
 * @property {boolean} [isFiltered] Whether a class filter was applied.
 */

const LIST_DEFINITIONS = {
  attendanceList: {
    isListed: isOnAttendanceList,
    groupParticipants: groupByClass,
    listColumns: listAttendanceColumns,
    unlabelledGroupKey: 'documents:noClass',
  },
  busList: {
    isListed: isOnBusList,
    groupParticipants: groupByTransport,
    listColumns: listBusColumns,
    unlabelledGroupKey: 'documents:noTransport',
  },
};

function createMastheadRow({name, data, listedCount}, {t, heading}) {
  const {event, participants, isFiltered} = data;
  const classNames = groupByClass(participants, event)
    .map(group => group.label ?? t('documents:noClass'))
    .join(', ');
  const filterText = createText(
    'smallStrong',
    isFiltered && t('documents:classFilter', {classNames}),
  );
  return createRow('block', [
    {
      items: [
        ...listMastheadItems(joinParts([name, heading]), event, t),
        filterText,
      ],
    },
    {
      width: 70,
      align: 'right',
      items: [
        createText('smallStrong', t('documents:total').toUpperCase()),
        createText('verdict', String(listedCount)),
      ],
    },
  ]);
}

function listGroupRows({label, participants}, columns, t) {
  const headCount = t('documents:headCount', {count: participants.length});
  const createTitleRow = title =>
    createRow(
      'group',
      [
        {items: [createText('heading', title)]},
        {width: 120, align: 'right', items: [createText('heading', headCount)]},
      ],
      {keepWithNext: true},
    );
  const headRow = createRow(
    'tableHead',
    columns.map(column => ({
      ...column,
      items: [createText('captionStrong', column.title)],
    })),
    {keepWithNext: true},
  );
  const repeatedRows = [
    createTitleRow(t('documents:continued', {subject: label})),
    headRow,
  ];
  const participantRows = participants.map((participant, index) =>
    createRow(
      'tableRow',
      columns.map(column => ({
        ...column,
        items: width =>
          column.listItems({participant, rowNumber: index + 1, width}),
      })),
      {repeatedRows},
    ),
  );
  return [createTitleRow(label), headRow, ...participantRows];
}

/**
 * @param {'attendanceList' | 'busList'} type
 * @param {ListData} data
 * @param {import('./pages').DocumentContext} context
 * @returns {import('./pages').RenderedDocument}
 */
export function buildParticipantList(type, data, context) {
  const {event, participants, questions = []} = data;
  const {t} = context;
  const {isListed, groupParticipants, listColumns, unlabelledGroupKey} =
    LIST_DEFINITIONS[type];
  const name = t(`documents:names.${type}`);
  const listedParticipants = participants.filter(isListed);
  const columns = listColumns({questions, participants}, t);
  const groups = groupParticipants(listedParticipants, event);
  const fallbackLabel = t(
    groups.length > 1 ? unlabelledGroupKey : 'documents:participants',
  );
  const rows = [
    createMastheadRow(
      {name, data, listedCount: listedParticipants.length},
      context,
    ),
    ...listCheckRows(participants, isListed, t),
    ...groups.flatMap(group =>
      listGroupRows(
        {...group, label: group.label ?? fallbackLabel},
        columns,
        t,
      ),
    ),
  ];
  const paginate = createPaginator(event, context);
  const pages = paginate(name, [rows]);
  const title = joinParts([name, event.title]);
  return renderDocument({title, pages}, context);
}
