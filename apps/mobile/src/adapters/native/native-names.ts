// app.config.ts repeats these values.

/** Also the name of the native classes that the config plugins generate. */
export const WIDGET_NAME = 'QuickAccess';

/** The Android channel in which FCM shows a push while the app is in the background. */
export const PUSH_CHANNEL_ID = 'messages';
