import type { Language } from '@project-documentation/domain';
import { captureTranslations } from '@project-documentation/translations/phone-capture';
import type { WidgetLink, WidgetSnapshot } from '../../adapters/widgets';
import { createWorker } from '../../concurrency/worker';
import type { Reader, Topic } from '../../database/database';
import type { AccountContext } from '../../runtime/account-context';
import { buildAppLink } from '../../runtime/app-links';
import { findLastFolder } from '../camera/capture-folder';
import { listFavorites } from '../dashboard/dashboard-queries';

const MAX_FAVORITE_COUNT = 8;
const WIDGET_TOPICS: Topic[] = ['favorites', 'lastFolder', 'folders', 'projects'];

export function buildSignedOutSnapshot(language: Language): WidgetSnapshot {
  const texts = captureTranslations[language].widget;
  return {
    capture: { title: texts.newPhoto, subtitle: texts.openApp, url: buildAppLink('') },
    favorites: [],
    emptyText: texts.signedOut,
  };
}

async function listFavoriteLinks(reader: Reader): Promise<WidgetLink[]> {
  return (await listFavorites(reader))
    .slice(0, MAX_FAVORITE_COUNT)
    .map(({ targetType, targetId, name, projectName }) => ({
      title: name,
      subtitle: targetType === 'folder' ? projectName : '',
      url: buildAppLink(`${targetType}s/${targetId}`),
    }));
}

async function buildSnapshot(reader: Reader, language: Language): Promise<WidgetSnapshot> {
  const { capture } = buildSignedOutSnapshot(language);
  const folder = await findLastFolder(reader);
  return {
    capture: folder
      ? { ...capture, subtitle: `${folder.name} · ${folder.projectName}`, url: buildAppLink(`camera/${folder.id}`) }
      : capture,
    favorites: await listFavoriteLinks(reader),
    emptyText: captureTranslations[language].widget.noFavorites,
  };
}

/** Publishes a snapshot whenever its content changes. Returns the function that stops. */
export function startWidgetUpdates({ database, dependencies, settings }: AccountContext): () => void {
  let publishedText: string | undefined;

  async function publishSnapshot(): Promise<boolean> {
    const snapshot = await buildSnapshot(database, settings.getLanguage());
    // iOS limits how often a widget may be reloaded.
    if (JSON.stringify(snapshot) !== publishedText) await dependencies.widgets.publishSnapshot(snapshot);
    publishedText = JSON.stringify(snapshot);
    return false;
  }

  const worker = createWorker({ runStep: publishSnapshot, onError: dependencies.reportError });
  const stopFunctions = [
    database.subscribe((topics) => WIDGET_TOPICS.some((topic) => topics.has(topic)) && worker.wake()),
    settings.subscribe(worker.wake),
    worker.stop,
  ];
  worker.wake();
  return () => stopFunctions.forEach((stop) => stop());
}
