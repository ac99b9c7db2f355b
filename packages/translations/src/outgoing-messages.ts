import { defineTranslations } from './define-translations';

/** Mail and push texts. */
export const messageTranslations = defineTranslations({
  en: {
    productName: 'Project Documentation',
    push: {
      unnamedAuthor: 'A colleague',
      mention: '{{authorName}} mentioned you.',
      comment: '{{authorName}} wrote a comment.',
      'conflict-copy': 'The document had changed, so your edit was saved as a copy.',
      'defect-assigned': '{{authorName}} assigned a defect to you.',
      'defect-status': '{{authorName}} changed the status of a defect.',
    },
    invite: {
      subject: '{{senderName}} invites you to {{companyName}}',
      introduction: '{{senderName}} invites you to the project file of {{companyName}}. Your invite code is:',
      action: 'Create your account',
      closing:
        'Or choose "Sign up" in the phone app, and enter the code and the server address {{publicUrl}}. The code works once and is valid for 14 days.',
    },
    signInCode: {
      subject: 'Your sign-in code',
      introduction: 'Use this code to sign in or to choose a new password:',
      closing: 'It works once and is valid for 15 minutes. If you did not ask for it, you can ignore this e-mail.',
    },
    shareNotice: {
      subject: '{{companyName}} shares "{{targetName}}" with you',
      introduction: '{{senderName}} from {{companyName}} shares "{{targetName}}" with you. You do not need an account.',
      action: 'Open photos and documents',
      closing: 'The link is valid until {{date}}.',
    },
  },
  de: {
    productName: 'Project Documentation',
    push: {
      unnamedAuthor: 'Jemand aus Ihrem Team',
      mention: '{{authorName}} hat Sie erwähnt.',
      comment: '{{authorName}} hat einen Kommentar geschrieben.',
      'conflict-copy': 'Das Dokument hatte sich geändert. Ihre Bearbeitung wurde als Kopie gespeichert.',
      'defect-assigned': '{{authorName}} hat Ihnen einen Mangel zugewiesen.',
      'defect-status': '{{authorName}} hat den Status eines Mangels geändert.',
    },
    invite: {
      subject: '{{senderName}} lädt Sie zu {{companyName}} ein',
      introduction: '{{senderName}} lädt Sie in die Projektakte von {{companyName}} ein. Ihr Einladungscode lautet:',
      action: 'Konto anlegen',
      closing:
        'Oder wählen Sie in der App „Registrieren“ und geben Sie den Code und die Serveradresse {{publicUrl}} ein. Der Code gilt 14 Tage und nur einmal.',
    },
    signInCode: {
      subject: 'Ihr Anmeldecode',
      introduction: 'Mit diesem Code melden Sie sich an oder wählen ein neues Passwort:',
      closing:
        'Er gilt 15 Minuten und nur einmal. Wenn Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.',
    },
    shareNotice: {
      subject: '{{companyName}} teilt „{{targetName}}“ mit Ihnen',
      introduction:
        '{{senderName}} von {{companyName}} teilt „{{targetName}}“ mit Ihnen. Sie brauchen dafür kein Konto.',
      action: 'Fotos und Dokumente öffnen',
      closing: 'Der Link gilt bis zum {{date}}.',
    },
  },
});
