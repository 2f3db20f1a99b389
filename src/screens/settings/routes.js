import DeleteAccountScreen from './DeleteAccountScreen';

export default [{name: 'DeleteAccount', component: DeleteAccountScreen}];
