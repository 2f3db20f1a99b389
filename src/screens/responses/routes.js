import MergeParticipantScreen from './MergeParticipantScreen';
import ParticipantScreen from './ParticipantScreen';
import ResponseDetailScreen from './ResponseDetailScreen';
import ResponsesScreen from './ResponsesScreen';
import RosterImportScreen from './RosterImportScreen';
import RosterLinkScreen from './RosterLinkScreen';
import RosterScreen from './RosterScreen';

export default [
  {name: 'Responses', component: ResponsesScreen},
  {name: 'ResponseDetail', component: ResponseDetailScreen},
  {name: 'Participant', component: ParticipantScreen},
  {name: 'MergeParticipant', component: MergeParticipantScreen},
  {name: 'Roster', component: RosterScreen},
  {name: 'RosterImport', component: RosterImportScreen},
  {name: 'RosterLink', component: RosterLinkScreen},
];
