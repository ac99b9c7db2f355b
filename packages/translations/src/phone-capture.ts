import { defineTranslations } from './define-translations';

export const captureTranslations = defineTranslations({
  en: {
    deviceFull: 'This phone has no free space left. Free some space and try again.',
    appFailure: {
      title: 'Something went wrong',
      message: 'What you have saved is still on this phone. If this happens again, check that it has free space.',
    },
    noFolderTitle: 'You cannot add memos here',
    noFolderMessage: 'The folder is archived, was removed, or is not shared with you for editing.',
    permissions: {
      camera: {
        title: 'Camera access is off',
        message:
          'The app needs the camera to record photos and videos for your projects. You can allow it in the system settings, or import files instead.',
      },
      microphone: {
        title: 'Microphone access is off',
        message:
          'The app needs the microphone to record videos and audio memos. You can allow it in the system settings, or import files instead.',
      },
    },
    camera: {
      unavailableTitle: 'The camera did not start',
      unavailableMessage: 'Close other apps that use the camera, and try again.',
      takePhoto: 'Take photo',
      startRecording: 'Start recording',
      stopRecording: 'Stop recording',
      switchTo: { photo: 'Switch to photo', video: 'Switch to video' },
      torchOn: 'Turn the light on',
      torchOff: 'Turn the light off',
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      describe: 'Title and tags',
      describeShot: 'Title and tags for shot {{number}}',
      saved_one: '{{count}} saved',
      saved_other: '{{count}} saved',
    },
    audio: {
      title: 'Audio memo',
      idle: 'Tap to record. The memo is saved as soon as you stop.',
      recording: 'Recording. Leaving the app stops and saves it.',
    },
    import: {
      action: 'Import files',
      added_one: '{{count}} file added',
      added_other: '{{count}} files added',
      failed_one: '{{count}} file was not added.',
      failed_other: '{{count}} files were not added.',
      sharedTitle: 'Save to a project',
      nothingShared: 'Nothing was shared',
      nothingSharedHint: 'Share the file from the other app again, or import it in a folder.',
    },
    editor: {
      editTitle: 'Edit memo',
      newDefect: 'New defect',
      sharedTitleHint: 'One title for all',
      dictationHint: 'To dictate, tap the microphone on your keyboard.',
      draftRestored: 'Your unsaved draft was restored.',
    },
    widget: {
      newPhoto: 'New photo memo',
      openApp: 'Open the app',
      signedOut: 'Sign in to see your favourites.',
      noFavorites: 'Projects and folders with a star appear here.',
    },
  },
  de: {
    deviceFull: 'Der Speicher dieses Geräts ist voll. Schaffen Sie Platz und versuchen Sie es erneut.',
    appFailure: {
      title: 'Etwas ist schiefgelaufen',
      message:
        'Was Sie gespeichert haben, ist noch auf diesem Gerät. Wenn das erneut passiert, prüfen Sie den freien Speicher.',
    },
    noFolderTitle: 'Hier können Sie keine Memos anlegen',
    noFolderMessage: 'Der Ordner ist archiviert, wurde entfernt oder ist für Sie nicht zum Bearbeiten freigegeben.',
    permissions: {
      camera: {
        title: 'Kein Zugriff auf die Kamera',
        message:
          'Die App braucht die Kamera, um Fotos und Videos für Ihre Projekte aufzunehmen. Sie können das in den Systemeinstellungen erlauben oder Dateien importieren.',
      },
      microphone: {
        title: 'Kein Zugriff auf das Mikrofon',
        message:
          'Die App braucht das Mikrofon für Videos und Sprachmemos. Sie können das in den Systemeinstellungen erlauben oder Dateien importieren.',
      },
    },
    camera: {
      unavailableTitle: 'Die Kamera ist nicht gestartet',
      unavailableMessage: 'Schließen Sie andere Apps, die die Kamera nutzen, und versuchen Sie es erneut.',
      takePhoto: 'Foto aufnehmen',
      startRecording: 'Aufnahme starten',
      stopRecording: 'Aufnahme beenden',
      switchTo: { photo: 'Zu Foto wechseln', video: 'Zu Video wechseln' },
      torchOn: 'Licht einschalten',
      torchOff: 'Licht ausschalten',
      zoomIn: 'Heranzoomen',
      zoomOut: 'Herauszoomen',
      describe: 'Beschriften',
      describeShot: 'Aufnahme {{number}} beschriften',
      saved_one: '{{count}} gespeichert',
      saved_other: '{{count}} gespeichert',
    },
    audio: {
      title: 'Sprachmemo',
      idle: 'Zum Aufnehmen tippen. Das Memo wird gespeichert, sobald Sie die Aufnahme beenden.',
      recording: 'Aufnahme läuft. Wenn Sie die App verlassen, wird sie beendet und gespeichert.',
    },
    import: {
      action: 'Dateien importieren',
      added_one: '{{count}} Datei hinzugefügt',
      added_other: '{{count}} Dateien hinzugefügt',
      failed_one: '{{count}} Datei wurde nicht hinzugefügt.',
      failed_other: '{{count}} Dateien wurden nicht hinzugefügt.',
      sharedTitle: 'Im Projekt speichern',
      nothingShared: 'Es wurde nichts geteilt',
      nothingSharedHint: 'Teilen Sie die Datei erneut aus der anderen App oder importieren Sie sie in einem Ordner.',
    },
    editor: {
      editTitle: 'Memo bearbeiten',
      newDefect: 'Neuer Mangel',
      sharedTitleHint: 'Ein Titel für alle',
      dictationHint: 'Zum Diktieren auf das Mikrofon der Tastatur tippen.',
      draftRestored: 'Ihr nicht gespeicherter Entwurf wurde wiederhergestellt.',
    },
    widget: {
      newPhoto: 'Neues Fotomemo',
      openApp: 'App öffnen',
      signedOut: 'Melden Sie sich an, um Ihre Favoriten zu sehen.',
      noFavorites: 'Projekte und Ordner mit Stern erscheinen hier.',
    },
  },
});
