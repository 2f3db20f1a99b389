import DecisionStepScreen from './DecisionStepScreen';
import IdentityStepScreen from './IdentityStepScreen';
import PaperAnswerScreen from './PaperAnswerScreen';
import PublicEventScreen from './PublicEventScreen';
import ReceiptScreen from './ReceiptScreen';
import SignaturePadScreen from './SignaturePadScreen';
import SignatureStepScreen from './SignatureStepScreen';

export const paperAnswerRoutes = [
  {name: 'PaperAnswer', component: PaperAnswerScreen},
];

export default [
  {name: 'PublicEvent', component: PublicEventScreen},
  {name: 'IdentityStep', component: IdentityStepScreen},
  {name: 'DecisionStep', component: DecisionStepScreen},
  {name: 'SignatureStep', component: SignatureStepScreen},
  {
    name: 'SignaturePad',
    component: SignaturePadScreen,
    // A stroke from the left edge must draw, not go back.
    options: {gestureEnabled: false},
  },
  {name: 'Receipt', component: ReceiptScreen},
];
