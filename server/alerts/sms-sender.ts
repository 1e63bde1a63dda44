export interface SmsMessage {
  to: string;
  text: string;
  /** Equal in all attempts at one message, so that a gateway can discard duplicates. */
  idempotencyKey: string;
}

export interface SmsSender {
  /** Resolves when the gateway has accepted `message`. */
  sendSms(message: SmsMessage, signal: AbortSignal): Promise<void>;
}

export function createGatewaySmsSender(
  gatewayUrl: string,
  bearerToken?: string,
): SmsSender {
  return {
    async sendSms(message, signal) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(bearerToken && {Authorization: `Bearer ${bearerToken}`}),
        },
        body: JSON.stringify(message),
        // Following a 301 or 302 would repeat the request as a GET, which can succeed without sending.
        redirect: 'manual',
        signal,
      });
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`The SMS gateway answered ${response.status}`);
      }
    },
  };
}
