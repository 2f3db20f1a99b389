import EventDetailScreen from './EventDetailScreen';

export default [{name: 'EventDetail', component: EventDetailScreen}];
