import { useRef } from 'react';

import { useServices } from '@/hooks/useServices';
import { useStartSession } from '@/hooks/useStartSession';
import { replaceRecoveryCode, signIn } from '@/lib/api/accountApi';
import { hasErrorCode, hasErrorKind } from '@/lib/api/apiError';
import type { AuthTokensWithRecoveryCode, SignInRequest } from '@/lib/api/generated/types.gen';

type SendRequest = () => Promise<AuthTokensWithRecoveryCode>;

/**
 * Returns the function that sends a sign-up or a password reset, signs in, and passes on the recovery code. The server
 * refuses to repeat either request, so after a lost response it signs in with `credentials` and replaces the code.
 */
export function useCredentialsRequest(
  onRecoveryCode: (recoveryCode: string) => void,
): (credentials: SignInRequest, sendRequest: SendRequest) => Promise<void> {
  const { api } = useServices();
  const startSession = useStartSession();
  const hasLostResponse = useRef(false);

  async function recoverLostResponse({ email, password }: SignInRequest, originalError: unknown): Promise<void> {
    const tokens = await signIn(api, { email, password }).catch((error: unknown) => {
      throw hasErrorCode(error, 'invalid_credentials') ? originalError : error;
    });
    if (!(await startSession(tokens, email))) return;
    const { recoveryCode } = await replaceRecoveryCode(api, { password });
    onRecoveryCode(recoveryCode);
  }

  return async (credentials, sendRequest) => {
    try {
      const response = await sendRequest();
      await startSession(response, credentials.email);
      onRecoveryCode(response.recoveryCode);
    } catch (error) {
      hasLostResponse.current ||= hasErrorKind(error, 'offline', 'timeout');
      if (!hasLostResponse.current || !hasErrorCode(error, 'email_taken', 'invalid_recovery_code')) throw error;
      await recoverLostResponse(credentials, error);
    }
  };
}
