import type { PushPayload, PushRegistration } from '@project-documentation/domain';

export interface Push {
  deviceToken: string;
  title: string;
  body: string;
  payload: PushPayload;
}

interface PushRefusal {
  reason: string;
  /** Set when the service allows another attempt. */
  retryAfterSeconds?: number;
}

export interface PushSender {
  /** Throws when the service was not reached, or an immediate retry may succeed. */
  sendPush(push: Push): Promise<'sent' | 'invalid-token' | PushRefusal>;
}

/** A platform without settings has no sender. */
export type PushSenders = Partial<Record<PushRegistration['platform'], PushSender>>;
