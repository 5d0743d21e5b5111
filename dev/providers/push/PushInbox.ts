import type { IncomingHttpHeaders } from 'node:http';
import type { AlertNotification } from '../../../src/types/push';

export const MAX_PAYLOAD_BYTES = 4096;

export interface ReceivedPush {
  headers: IncomingHttpHeaders;
  body: unknown;
  /** What the device would display. */
  notification: AlertNotification;
}

interface ErrorResponse {
  status: number;
  body: object;
}

/** The pushes that the mock services have accepted, by device token. */
export class PushInbox {
  pushCount = 0;
  /** A valid request for one of these tokens gets its response, once, instead of being accepted. */
  readonly errorByToken = new Map<string, ErrorResponse>();
  private readonly pushesByToken = new Map<string, ReceivedPush[]>();

  /** Returns the error that is set for `token`, or stores `push` and returns null. */
  receivePush(token: string, push: ReceivedPush): ErrorResponse | null {
    const error = this.errorByToken.get(token);
    this.errorByToken.delete(token);
    if (error) return error;
    this.pushesByToken.set(token, [...(this.pushesByToken.get(token) ?? []), push]);
    this.pushCount++;
    return null;
  }

  /** Returns and removes the pushes of `token`, oldest first. */
  takePushes(token: string): ReceivedPush[] {
    const pushes = this.pushesByToken.get(token) ?? [];
    this.pushesByToken.delete(token);
    return pushes;
  }
}
