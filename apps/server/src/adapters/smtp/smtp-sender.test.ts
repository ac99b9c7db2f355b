import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpSender } from './smtp-sender';

const MAIL = { to: 'erika@example.com', subject: 'Invite', text: 'Text', html: '<p>Text</p>' };

async function createSender(handlers = {}, queryString = '', credentials = '') {
  const messages = [];
  async function receiveMessage(stream, { envelope }, done) {
    messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
    done();
  }
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: receiveMessage,
    ...handlers,
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => server.close());
  return {
    messages,
    sender: createSmtpSender(
      `smtp://${credentials}127.0.0.1:${server.server.address().port}${queryString}`,
      'Acme <mail@example.com>',
    ),
  };
}

it('sends no password over a connection without TLS', async () => {
  const onAuth = vi.fn((_auth, _session, done) => done(null, { user: 'acme' }));
  const { sender } = await createSender({ allowInsecureAuth: true, onAuth }, '', 'acme:secret@');

  await expect(sender.sendMail(MAIL)).rejects.toThrow('STARTTLS');

  expect(onAuth).not.toHaveBeenCalled();
});

it('keeps a line break in the subject from adding a header', async () => {
  const { sender, messages } = await createSender();

  await sender.sendMail({ ...MAIL, subject: 'Invite\r\nBcc: other@example.com' });

  expect(messages).toEqual([{ recipients: [MAIL.to], source: expect.not.stringMatching(/^Bcc:/m) }]);
});

const refuseRecipient = (responseCode) => ({
  onRcptTo: (_address, _session, done) => done(Object.assign(new Error('refused'), { responseCode })),
});

it('reports a permanently refused recipient', async () => {
  const { sender } = await createSender(refuseRecipient(550));

  expect(await sender.sendMail(MAIL)).toBe('recipient-refused');
});

it('throws for a temporary refusal', async () => {
  const { sender } = await createSender(refuseRecipient(451));

  await expect(sender.sendMail(MAIL)).rejects.toThrow('451');
});

it('throws when the server hangs', async () => {
  const { sender } = await createSender({ onConnect: () => undefined }, '?greetingTimeout=50');

  await expect(sender.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
