import { postToRelay, type Relay } from '../relay';

export interface SmsGateway {
  /** `to` is in E.164 form. Rejects if the message was not accepted for delivery. */
  sendSms(sms: { to: string; text: string }): Promise<void>;
}

export function createRelaySmsGateway(relay: Relay): SmsGateway {
  return {
    async sendSms({ to, text }) {
      const status = await postToRelay(relay, { to, text });
      if (status >= 300) {
        throw new Error(`The SMS relay responded with status ${status}`);
      }
    },
  };
}
