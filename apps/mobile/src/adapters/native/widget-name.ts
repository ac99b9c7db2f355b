/** Also the name of the native classes that the config plugins generate. */
export const WIDGET_NAME = 'QuickAccess';
