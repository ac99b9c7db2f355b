import type { PushPayload, PushRegistration } from '@project-documentation/domain';

export interface Push {
  deviceToken: string;
  title: string;
  body: string;
  payload: PushPayload;
}

export interface PushSender {
  /** Throws when a retry may succeed. */
  sendPush(push: Push): Promise<'sent' | 'invalid-token'>;
}

/** A platform without settings has no sender. */
export type PushSenders = Partial<Record<PushRegistration['platform'], PushSender>>;
