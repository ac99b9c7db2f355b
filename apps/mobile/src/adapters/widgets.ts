export interface WidgetLink {
  title: string;
  subtitle: string;
  url: string;
}

/** Everything that a widget shows, already translated, because a widget runs without the app. */
export interface WidgetSnapshot {
  capture: WidgetLink;
  favorites: WidgetLink[];
  /** Shown when there are no favourites. */
  emptyText: string;
}

export interface Widgets {
  publishSnapshot: (snapshot: WidgetSnapshot) => Promise<void>;
}
