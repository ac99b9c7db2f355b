import type { CreateProjectInput } from '@project-documentation/domain';
import type { DemoUsers } from './demo-accounts';
import type { SceneName } from './draw-picture';

export interface DemoMemo {
  title: string;
  content: SceneName | 'note' | 'checklist' | 'plan' | 'fillable-pdf' | 'video' | 'audio' | 'table';
  description?: string;
  tags?: string[];
  /** Checklist items, or the lines of a table. */
  lines?: string[];
  comments?: [author: keyof DemoUsers, body: string][];
  /** A defect is pinned to the project's first plan, and assigned to the firm or else to the group "Site". */
  defect?: { x: number; y: number; dueInDays: number; firm?: string; isResolved?: boolean };
}

export interface DemoProject extends CreateProjectInput {
  templateName: string;
  isArchived?: boolean;
  memosByFolderPath: Record<string, DemoMemo[]>;
}

const listPhotos = (content: SceneName, tags: string[], ...titles: string[]): DemoMemo[] =>
  titles.map((title) => ({ title, content, tags }));

export const DEMO_PROJECTS: DemoProject[] = [
  {
    name: 'Carport Familie Özdemir',
    projectNumber: '26-087',
    customerName: 'Aylin Özdemir',
    address: 'Amselweg 3, 71634 Ludwigsburg',
    templateName: 'Kundendienst',
    isArchived: true,
    memosByFolderPath: {
      Auftrag: [
        {
          title: 'Auftrag abgeschlossen',
          content: 'note',
          description: 'Ohne Mängel übergeben. Die Gewährleistung läuft fünf Jahre.',
        },
      ],
      Fotos: [
        ...listPhotos('rafters', ['holzbau'], 'Tragwerk gerichtet', 'Kopfbänder montiert'),
        ...listPhotos('gutter', ['rinne'], 'Entwässerung fertig'),
      ],
    },
  },
  {
    name: 'Sturmschaden Bäckerei Müller',
    projectNumber: '26-142',
    customerName: 'Bäckerei Müller KG',
    address: 'Hauptstraße 41, 73728 Esslingen',
    templateName: 'Kundendienst',
    memosByFolderPath: {
      Auftrag: [
        {
          title: 'Anruf von Frau Müller',
          content: 'note',
          description:
            'Es tropft über der Backstube. Zufahrt über den Hof, Schlüssel im Laden. Die Versicherung braucht Fotos vor der Reparatur.',
        },
        { title: 'Sprachnotiz zur Schadensursache', content: 'audio' },
      ],
      Fotos: [
        ...listPhotos(
          'tiles',
          ['sturmschaden', 'versicherung'],
          'Verschobene Ziegel Westseite',
          'First nach der Reparatur',
          'Sturmklammern gesetzt',
        ),
        ...listPhotos('gutter', ['rinne'], 'Dachrinne gereinigt'),
      ],
    },
  },
  {
    name: 'Dachsanierung Grundschule Ost',
    projectNumber: '26-118',
    customerName: 'Schulverband Ludwigsburg',
    address: 'Schulstraße 8, 71638 Ludwigsburg',
    templateName: 'Sanierung',
    memosByFolderPath: {
      Pläne: [{ title: 'Bestandsplan Hausmeisterwohnung', content: 'plan' }],
      'Bestandsaufnahme/Aufmaß': [
        {
          title: 'Aufmaß Dachflächen',
          content: 'table',
          lines: ['Fläche;Länge;Breite', 'Nord;32,40;7,10', 'Süd;32,40;7,10'],
        },
      ],
      'Baustellenfotos/Vorher': [
        ...listPhotos('tiles', ['bestand'], 'Alte Deckung Nordseite', 'Kehle am Anbau', 'Ortgang Pausenhof'),
        ...listPhotos('gutter', ['bestand', 'rinne'], 'Traufe vor dem Abriss'),
      ],
      'Baustellenfotos/Ausführung': [
        ...listPhotos('scaffold', ['gerüst'], 'Gerüst mit Schutzdach', 'Treppenturm Ostseite'),
        ...listPhotos('insulation', ['dämmung'], 'Wärmedämmung Abschnitt 1', 'Wärmedämmung Abschnitt 2'),
        {
          title: 'Sparrenkopf ausgetauscht',
          content: 'rafters',
          tags: ['nachtrag'],
          comments: [['manager', '@Sabine Brandt sechs Sparrenköpfe waren morsch. Bitte als Nachtrag anmelden.']],
        },
        ...listPhotos('solar', ['photovoltaik'], 'Erstes Modulfeld', 'Zweites Modulfeld'),
      ],
      Mängel: [
        {
          title: 'Putzriss am Kamin',
          content: 'crack',
          defect: { x: 0.47, y: 0.3, dueInDays: 12, firm: 'Stuckateur Weiß' },
        },
      ],
    },
  },
  {
    name: 'Neubau Wohnhaus Lindenweg',
    projectNumber: '26-131',
    customerName: 'Familie Schneider',
    address: 'Lindenweg 12, 70597 Stuttgart',
    templateName: 'Neubau',
    memosByFolderPath: {
      'Pläne/Architektur': [
        {
          title: 'Grundriss Dachgeschoss',
          content: 'plan',
          tags: ['index b'],
          comments: [['manager', '@Site ab heute gilt Index B. Das Badfenster ist 20 cm breiter.']],
        },
      ],
      'Baustellenfotos/Rohbau': [
        ...listPhotos(
          'bricks',
          ['mauerwerk'],
          'Fenstersturz Südseite',
          'Verblendung Erdgeschoss',
          'Laibung Küche',
          'Giebel gemauert',
        ),
        ...listPhotos('scaffold', ['gerüst'], 'Gerüst Straßenseite', 'Gerüst Gartenseite'),
      ],
      'Baustellenfotos/Innenausbau': listPhotos(
        'insulation',
        ['dämmung', 'verdeckte leistung'],
        'Dämmung Schlafzimmer',
        'Dämmung Bad',
        'Leitung vor dem Schließen',
      ),
      'Protokolle und Abnahme': [
        { title: 'Gerüstfreigabe', content: 'fillable-pdf', tags: ['gerüst'] },
        {
          title: 'Absprache mit Herrn Schneider',
          content: 'note',
          tags: ['bauherr'],
          description:
            'Rinnen und Fallrohre in Titanzink statt Kupfer. Ein zusätzliches Dachfenster im Flur, Angebot folgt bis Freitag.',
        },
      ],
      Lieferscheine: [
        {
          title: 'Lieferung Dachziegel',
          content: 'table',
          lines: ['Artikel;Menge', 'Biberschwanz naturrot;5400', 'Firstziegel;42'],
        },
      ],
      Mängel: [
        {
          title: 'Riss im Putz neben dem Fenster',
          content: 'crack',
          description: 'Etwa 80 cm lang und 1 mm breit.',
          defect: { x: 0.22, y: 0.17, dueInDays: 7, firm: 'Stuckateur Weiß' },
        },
        {
          title: 'Rinne hat Gegengefälle',
          content: 'gutter',
          defect: { x: 0.8, y: 0.77, dueInDays: -2 },
          comments: [['manager', '@Emre Yılmaz bitte vor dem Gerüstabbau richten.']],
        },
        {
          title: 'Lücke in der Dämmung',
          content: 'insulation',
          defect: { x: 0.5, y: 0.24, dueInDays: 3, isResolved: true },
        },
      ],
      'Baustellenfotos/Dach': [
        ...listPhotos('rafters', ['dachstuhl'], 'Firstpfette gesetzt', 'Sparrenlage Nord', 'Richtfest'),
        {
          title: 'Restarbeiten Dach',
          content: 'checklist',
          lines: [
            'Firstziegel klammern',
            'Kaminanschluss abdichten',
            'Schneefanggitter montieren',
            'Fallrohr anschließen',
          ],
        },
        { title: 'Rundgang über das Dach', content: 'video', tags: ['eindeckung'] },
        ...listPhotos('insulation', ['dämmung'], 'Zwischensparrendämmung 200 mm'),
        ...listPhotos('tiles', ['eindeckung'], 'Eindeckung Nordseite', 'First geschlossen'),
        ...listPhotos('gutter', ['rinne', 'titanzink'], 'Dachrinne Gartenseite', 'Fallrohr Straßenseite'),
        ...listPhotos('solar', ['photovoltaik'], 'Module Südseite'),
        {
          title: 'Eindeckung Südseite fertig',
          content: 'tiles',
          tags: ['eindeckung', 'südseite'],
          description: 'Biberschwanz in Doppeldeckung, jeder dritte Ziegel geklammert.',
          comments: [
            ['manager', 'Sieht gut aus. @Lena Vogt sind die Lüfterziegel schon drin?'],
            ['carpenter', 'Ja, acht Stück in der zweiten Reihe unter dem First.'],
          ],
        },
      ],
    },
  },
];
