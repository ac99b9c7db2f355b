import { defineTranslations } from './define-translations';

export const uploadTranslations = defineTranslations({
  en: {
    notifications: {
      progress: { title: 'Uploading', body: 'Files left: {{fileCount}}' },
      failed: { title: 'An upload failed', body: 'The file is still on this phone. Open Uploads to try again.' },
      interrupted: { title: 'Uploads are waiting', body: 'Open the app to send the remaining files.' },
    },
  },
  de: {
    notifications: {
      progress: { title: 'Wird hochgeladen', body: 'Verbleibende Dateien: {{fileCount}}' },
      failed: {
        title: 'Ein Upload ist fehlgeschlagen',
        body: 'Die Datei ist noch auf diesem Gerät. Öffnen Sie „Uploads“, um es erneut zu versuchen.',
      },
      interrupted: { title: 'Uploads warten', body: 'Öffnen Sie die App, um die restlichen Dateien zu senden.' },
    },
  },
});
