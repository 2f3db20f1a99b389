import EventEditorScreen from './EventEditorScreen';

export default [{name: 'EventEditor', component: EventEditorScreen}];
