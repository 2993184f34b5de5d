import { useLocalSearchParams } from 'expo-router';

import { LinkRequestScreen } from './LinkRequestScreen';
import { LinkVerificationScreen } from './LinkVerificationScreen';

/** `/sign-in` asks for a link; the link opens `/sign-in?token=`. */
export function SignInScreen() {
  const token = useLocalSearchParams().token?.toString();
  return token ? <LinkVerificationScreen key={token} token={token} /> : <LinkRequestScreen />;
}
