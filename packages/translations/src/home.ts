import { defineTranslations } from './define-translations';

export const homeTranslations = defineTranslations({
  en: {
    offlineHint: 'Changes are sent later',
    dashboard: {
      nearby: 'Near you',
      distance: '{{meters}} m',
      favorites: 'Favourites',
      mentions: 'Mentions',
      notifications: 'Notifications',
      newComments: 'New comments',
      unreadMemos: 'Unread memos',
      markAllAsRead: 'Mark all as read',
      markAllAsReadMessage: 'This also clears your mentions and new comments.',
      upToDate: 'You are up to date',
      upToDateMessage: 'New memos, comments and mentions appear here. Star a project or folder to keep it at hand.',
      takePhoto: 'Take photo',
      changeFolder: 'Choose another folder',
      kinds: {
        'conflict-copy': 'Your change was saved as a conflict copy.',
        'defect-assigned': '{{name}} assigned this defect to you.',
        'defect-status': '{{name}} changed the status of this defect.',
      },
      inviteHint: 'Your crew joins by scanning a code.',
    },
    search: {
      field: 'Search memos',
      startTitle: 'Find any memo',
      startMessage: 'Search titles, descriptions, tags, comments, checklists and file names. Part of a word is enough.',
      noMatchesMessage: 'Check the spelling, or try fewer words.',
      deviceOnly: 'Text inside PDFs and archived projects is searched only with a connection.',
    },
    scan: {
      hint: 'Point the camera at a project or folder label.',
      notRecognised: 'Code not recognised',
      notRecognisedMessage: 'This is not the label of a project or folder.',
      offlineMessage: 'This code belongs to no project on this device. Scan it again when you are online.',
      again: 'Scan again',
      torch: 'Torch',
      permissionTitle: 'Scan QR codes',
      permissionMessage: 'The app needs the camera to read a code.',
      deniedMessage: 'The camera is turned off for this app. Allow it in the settings to scan codes.',
      allowCamera: 'Turn on the camera',
    },
    profile: {
      settings: 'Settings',
      notifications: 'Notifications',
      notificationsHint: 'For mentions and defects',
      location: 'Location',
      locationHint: 'For the nearest project and the position of new photos',
      deniedHint: 'Turned off in the system settings',
      deviceLanguage: 'Same as the device',
      signOutTitle: 'Sign out?',
      signOutMessage: "The company's projects are removed from this device.",
      signOutUnsent_one:
        '{{count}} change has not been sent yet. It stays on this device, hidden from others, and is sent when you sign in again.',
      signOutUnsent_other:
        '{{count}} changes have not been sent yet. They stay on this device, hidden from others, and are sent when you sign in again.',
      deletionUnsent: 'Changes on this device have not been sent yet and would be lost. Check the Uploads tab first.',
    },
  },
  de: {
    offlineHint: 'Änderungen folgen später',
    dashboard: {
      nearby: 'In Ihrer Nähe',
      distance: '{{meters}} m',
      favorites: 'Favoriten',
      mentions: 'Erwähnungen',
      notifications: 'Mitteilungen',
      newComments: 'Neue Kommentare',
      unreadMemos: 'Ungelesene Memos',
      markAllAsRead: 'Alle als gelesen markieren',
      markAllAsReadMessage: 'Das gilt auch für Ihre Erwähnungen und neuen Kommentare.',
      upToDate: 'Alles gelesen',
      upToDateMessage:
        'Neue Memos, Kommentare und Erwähnungen erscheinen hier. Mit dem Stern legen Sie Projekte und Ordner hier ab.',
      takePhoto: 'Foto aufnehmen',
      changeFolder: 'Anderen Ordner wählen',
      kinds: {
        'conflict-copy': 'Ihre Änderung wurde als Konfliktkopie gespeichert.',
        'defect-assigned': '{{name}} hat Ihnen diesen Mangel zugewiesen.',
        'defect-status': '{{name}} hat den Status dieses Mangels geändert.',
      },
      inviteHint: 'Ihr Team tritt per QR-Code bei.',
    },
    search: {
      field: 'Memos durchsuchen',
      startTitle: 'Jedes Memo finden',
      startMessage:
        'Durchsuchen Sie Titel, Beschreibungen, Schlagwörter, Kommentare, Checklisten und Dateinamen. Ein Wortteil genügt.',
      noMatchesMessage: 'Prüfen Sie die Schreibweise oder verwenden Sie weniger Wörter.',
      deviceOnly: 'Text in PDFs und archivierte Projekte werden nur mit Verbindung durchsucht.',
    },
    scan: {
      hint: 'Richten Sie die Kamera auf das Etikett eines Projekts oder Ordners.',
      notRecognised: 'Code nicht erkannt',
      notRecognisedMessage: 'Das ist kein Etikett eines Projekts oder Ordners.',
      offlineMessage:
        'Dieser Code gehört zu keinem Projekt auf diesem Gerät. Scannen Sie ihn erneut, sobald Sie online sind.',
      again: 'Erneut scannen',
      torch: 'Licht',
      permissionTitle: 'QR-Codes scannen',
      permissionMessage: 'Die App braucht die Kamera, um einen Code zu lesen.',
      deniedMessage:
        'Die Kamera ist für diese App ausgeschaltet. Erlauben Sie sie in den Einstellungen, um Codes zu scannen.',
      allowCamera: 'Kamera einschalten',
    },
    profile: {
      settings: 'Einstellungen',
      notifications: 'Mitteilungen',
      notificationsHint: 'Bei Erwähnungen und Mängeln',
      location: 'Standort',
      locationHint: 'Für das nächste Projekt und den Ort neuer Fotos',
      deniedHint: 'In den Systemeinstellungen ausgeschaltet',
      deviceLanguage: 'Wie das Gerät',
      signOutTitle: 'Abmelden?',
      signOutMessage: 'Die Projekte der Firma werden von diesem Gerät entfernt.',
      signOutUnsent_one:
        '{{count}} Änderung wurde noch nicht gesendet. Sie bleibt für andere unsichtbar auf diesem Gerät und wird gesendet, sobald Sie sich wieder anmelden.',
      signOutUnsent_other:
        '{{count}} Änderungen wurden noch nicht gesendet. Sie bleiben für andere unsichtbar auf diesem Gerät und werden gesendet, sobald Sie sich wieder anmelden.',
      deletionUnsent:
        'Änderungen auf diesem Gerät wurden noch nicht gesendet und gingen verloren. Prüfen Sie zuerst den Tab „Uploads“.',
    },
  },
});
