import { routes } from '@project-documentation/domain';
import { describe, expect, it, vi } from 'vitest';
import { createPhoneScenario, goOffline, goOnline } from '../../../test/phone-scenario';
import { createTestMemo, fetchSentMessages } from '../../../test/test-server';

describe('push registration', () => {
  it("registers the device's token, so that a mention reaches it", async () => {
    const { admin, member, folder, phone, transport } = await createPhoneScenario();
    await expect.poll(() => transport.requests).toContain('PUT /api/v1/me/push-token');
    const { id } = await createTestMemo(admin, folder);

    await admin.client.request(routes.createComment, {
      params: { id },
      body: { body: `@${member.displayName} check` },
    });

    await expect
      .poll(async () => JSON.stringify(await fetchSentMessages('pushes')))
      .toContain(phone.device.notifications.pushToken);
  });

  it('removes the token after reconnecting when the switch was turned off offline', async () => {
    const { phone, transport } = await createPhoneScenario();
    await goOffline(phone);

    await phone.runtime.settings.update({ isPushEnabled: false });
    await phone.sync();
    await goOnline(phone);

    await expect.poll(() => transport.requests).toContain('DELETE /api/v1/me/push-token');
  });

  it('does not prompt again after the user declined, although Android would allow it', async () => {
    const { phone } = await createPhoneScenario();
    phone.device.permissions.states.notifications = 'undetermined';
    const requestPermission = vi.spyOn(phone.device.permissions, 'request').mockResolvedValue('denied');

    for (let startCount = 0; startCount < 2; startCount++) {
      await phone.restart();
      await phone.sync();
    }

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});
