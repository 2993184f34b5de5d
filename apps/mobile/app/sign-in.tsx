export { SignInScreen as default } from '../src/features/account/screen/SignInScreen';
