import SignInCodeScreen from './SignInCodeScreen';
import SignInScreen from './SignInScreen';

export default [
  {name: 'SignIn', component: SignInScreen},
  {name: 'SignInCode', component: SignInCodeScreen},
];
