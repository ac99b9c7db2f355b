import type { Position } from '@project-documentation/domain';
import type { Geocoder } from '../src/adapters/geocoder';
import type { Mail, MailSender } from '../src/adapters/mail-sender';
import type { Push, PushSenders } from '../src/adapters/push-sender';

const POSITIONS_BY_CITY: Record<string, Position> = {
  berlin: { lat: 52.52, lng: 13.405 },
  esslingen: { lat: 48.7406, lng: 9.3108 },
  frankfurt: { lat: 50.1109, lng: 8.6821 },
  hamburg: { lat: 53.5511, lng: 9.9937 },
  köln: { lat: 50.9375, lng: 6.9603 },
  ludwigsburg: { lat: 48.8973, lng: 9.1916 },
  münchen: { lat: 48.1372, lng: 11.5756 },
  stuttgart: { lat: 48.7758, lng: 9.1829 },
};

/** Knows the centres of a few German cities. */
export const fakeGeocoder: Geocoder = {
  fetchPosition(address) {
    const entry = Object.entries(POSITIONS_BY_CITY).find(([city]) => address.toLowerCase().includes(city));
    return Promise.resolve(entry?.[1] ?? null);
  },
};

export function createFakeMailSender(handleMail: (mail: Mail) => void): MailSender {
  return {
    sendMail(mail) {
      handleMail(mail);
      return Promise.resolve('sent');
    },
  };
}

export function createFakePushSenders(handlePush: (push: Push) => void): PushSenders {
  function sendPush(push: Push): Promise<'sent'> {
    handlePush(push);
    return Promise.resolve('sent');
  }
  return { ios: { sendPush }, android: { sendPush } };
}
