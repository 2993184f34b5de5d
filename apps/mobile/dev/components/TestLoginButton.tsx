import { router } from 'expo-router';

import { Button } from '../../src/components/ui/Button';
import { showToast } from '../../src/components/ui/toastStore';
import { useSignInRequestStore } from '../../src/services/session/signInRequestStore';
import { previewAdapters } from '../previewAdapters';

const TEST_EMAIL = 'tester@example.com';

/** Gets the token that the e-mail would carry, and opens its link. */
async function signInAsTester() {
  const response = await fetch(`${previewAdapters.server.baseUrl}/dev/sign-in-token`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email: TEST_EMAIL }),
  });
  const { token } = (await response.json()) as { token: string };
  useSignInRequestStore.setState({ requestedEmail: TEST_EMAIL });
  router.push({ pathname: '/sign-in', params: { token } });
}

export function TestLoginButton({ onPress }: { onPress: () => void }) {
  return (
    <Button
      label={`Sign in as ${TEST_EMAIL}`}
      variant="tonal"
      onPress={() => {
        onPress();
        signInAsTester().catch(() => showToast({ message: 'The dev server is not running.' }));
      }}
    />
  );
}
