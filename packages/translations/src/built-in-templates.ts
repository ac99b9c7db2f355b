import type {
  ChecklistTemplateFields,
  FolderNode,
  Language,
  ReportSettings,
  ReportTemplateFields,
  TemplateFields,
} from '@project-documentation/domain';

/** Each folder is its name, followed by the names of its subfolders. */
type FolderOutline = [name: string, ...childNames: string[]][];

interface BuiltInTexts {
  folders: Record<string, FolderOutline>;
  checklists: Record<string, string[]>;
  reports: Record<'photos' | 'chronological' | 'minutes' | 'client' | 'contractor', string>;
}

const textsByLanguage: Record<Language, BuiltInTexts> = {
  en: {
    folders: {
      'New building': [
        ['Plans', 'Architecture', 'Structure', 'Building services'],
        ['Site photos', 'Groundworks', 'Shell', 'Roof', 'Interior'],
        ['Site diary'],
        ['Defects'],
        ['Minutes and acceptance'],
        ['Delivery notes'],
      ],
      Renovation: [
        ['Survey', 'Existing condition', 'Measurements'],
        ['Plans'],
        ['Site photos', 'Before', 'During', 'After'],
        ['Site diary'],
        ['Defects'],
        ['Acceptance'],
      ],
      'Service call': [['Order'], ['Photos'], ['Time and material']],
    },
    checklists: {
      'Site setup': [
        'Site fence and signs in place',
        'Scaffold released for use',
        'Power and water connected',
        'First aid kit and fire extinguisher on site',
        'Existing damage photographed',
      ],
      'End of day': [
        'Openings protected from rain',
        'Material and tools secured',
        'Concealed work photographed',
        'Site locked',
      ],
    },
    reports: {
      photos: 'Photo report',
      chronological: 'Chronological report',
      minutes: 'Minutes',
      client: 'Client',
      contractor: 'Contractor',
    },
  },
  de: {
    folders: {
      Neubau: [
        ['Pläne', 'Architektur', 'Statik', 'Haustechnik'],
        ['Baustellenfotos', 'Erdarbeiten', 'Rohbau', 'Dach', 'Innenausbau'],
        ['Bautagebuch'],
        ['Mängel'],
        ['Protokolle und Abnahme'],
        ['Lieferscheine'],
      ],
      Sanierung: [
        ['Bestandsaufnahme', 'Zustand', 'Aufmaß'],
        ['Pläne'],
        ['Baustellenfotos', 'Vorher', 'Ausführung', 'Nachher'],
        ['Bautagebuch'],
        ['Mängel'],
        ['Abnahme'],
      ],
      Kundendienst: [['Auftrag'], ['Fotos'], ['Regieberichte']],
    },
    checklists: {
      Baustelleneinrichtung: [
        'Bauzaun und Schilder aufgestellt',
        'Gerüst freigegeben',
        'Baustrom und Bauwasser angeschlossen',
        'Verbandkasten und Feuerlöscher vor Ort',
        'Vorhandene Schäden fotografiert',
      ],
      Feierabend: [
        'Öffnungen gegen Regen geschützt',
        'Material und Werkzeug gesichert',
        'Verdeckte Leistungen fotografiert',
        'Baustelle abgeschlossen',
      ],
    },
    reports: {
      photos: 'Fotodokumentation',
      chronological: 'Chronologischer Bericht',
      minutes: 'Protokoll',
      client: 'Auftraggeber',
      contractor: 'Auftragnehmer',
    },
  },
};

const PHOTO_REPORT_SETTINGS: ReportSettings = {
  filter: { kinds: ['photo'] },
  grouping: 'folder',
  layout: 'photos-4',
  fields: ['description', 'date', 'tags'],
  introduction: '',
  showLetterhead: true,
  letterheadText: '',
  signatureLines: [],
};

function buildFolderTree(outline: FolderOutline): FolderNode[] {
  return outline.map(([name, ...childNames]) => ({
    name,
    children: childNames.map((childName) => ({ name: childName, children: [] })),
  }));
}

export function getBuiltInTemplates(language: Language): {
  folderTemplates: TemplateFields[];
  checklistTemplates: ChecklistTemplateFields[];
  reportTemplates: ReportTemplateFields[];
} {
  const { folders, checklists, reports } = textsByLanguage[language];
  return {
    folderTemplates: Object.entries(folders).map(([name, outline]) => ({ name, folderTree: buildFolderTree(outline) })),
    checklistTemplates: Object.entries(checklists).map(([name, items]) => ({ name, items })),
    reportTemplates: [
      { name: reports.photos, settings: PHOTO_REPORT_SETTINGS },
      {
        name: reports.chronological,
        settings: {
          ...PHOTO_REPORT_SETTINGS,
          filter: {},
          grouping: 'day',
          layout: 'table',
          fields: ['description', 'date', 'author', 'folder', 'checklist'],
        },
      },
      {
        name: reports.minutes,
        settings: {
          ...PHOTO_REPORT_SETTINGS,
          filter: { kinds: ['note', 'checklist', 'photo'] },
          layout: 'table',
          fields: ['description', 'date', 'author', 'checklist'],
          signatureLines: [reports.client, reports.contractor],
        },
      },
    ],
  };
}
