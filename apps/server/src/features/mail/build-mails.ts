import { palettes, SYSTEM_FONT_STACK } from '@project-documentation/design-tokens';
import { buildSignUpUrl, type Language } from '@project-documentation/domain';
import { formatDate, formatMessage } from '@project-documentation/translations';
import { messageTranslations } from '@project-documentation/translations/outgoing-messages';
import type { Mail } from '../../adapters/mail-sender';
import { html } from '../../html/html';

interface Recipient {
  email: string;
  language: Language;
}

interface MailContent {
  texts: { subject: string; introduction: string; closing: string; action?: string };
  values: Record<string, string>;
  code?: string;
  url?: string;
}

function buildMail({ email, language }: Recipient, { texts, values, code, url }: MailContent): Mail {
  const colors = palettes.light;
  const introduction = formatMessage(texts.introduction, values);
  const closing = formatMessage(texts.closing, values);
  const buttonStyle = `display:inline-block;padding:12px 20px;border-radius:4px;font-weight:600;text-decoration:none;background:${colors.primary};color:${colors.onPrimary}`;
  const page = html`<!doctype html>
    <html lang="${language}">
      <body style="max-width:560px;padding:16px;font:16px/1.5 ${SYSTEM_FONT_STACK};color:${colors.text}">
        <p style="padding-bottom:8px;border-bottom:2px solid ${colors.primary};font-weight:600">
          ${messageTranslations[language].productName}
        </p>
        <p>${introduction}</p>
        ${code && html`<p style="font-size:26px;font-weight:600;letter-spacing:2px">${code}</p>`}
        ${url && html`<p><a href="${url}" style="${buttonStyle}">${texts.action}</a></p>`}
        <p style="color:${colors.textMuted}">${closing}</p>
      </body>
    </html>`;
  return {
    to: email,
    subject: formatMessage(texts.subject, values),
    text: [introduction, code, url, closing].filter(Boolean).join('\n\n'),
    html: page.markup,
  };
}

export function buildInviteMail(
  recipient: Recipient,
  values: Record<'code' | 'senderName' | 'companyName' | 'publicUrl', string>,
): Mail {
  const { code, publicUrl } = values;
  return buildMail(recipient, {
    texts: messageTranslations[recipient.language].invite,
    values,
    code,
    url: buildSignUpUrl(publicUrl, code),
  });
}

export function buildSignInCodeMail(recipient: Recipient, code: string): Mail {
  return buildMail(recipient, { texts: messageTranslations[recipient.language].signInCode, values: {}, code });
}

export function buildShareNoticeMail(
  recipient: Recipient,
  values: Record<'url' | 'senderName' | 'companyName' | 'targetName', string>,
  expiryDate: string | null,
): Mail {
  const texts = messageTranslations[recipient.language].shareNotice;
  const closing = expiryDate
    ? formatMessage(texts.closing, { date: formatDate(expiryDate, recipient.language, 'long') })
    : '';
  return buildMail(recipient, { texts: { ...texts, closing }, values, url: values.url });
}
