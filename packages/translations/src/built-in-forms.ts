import type { FormField, FormTemplateFields, Language } from '@project-documentation/domain';

/** Selects the English or the German text. */
type SelectText = <Text>(english: Text, german: Text) => Text;

/** draftSiteDiary fills the fields of this template by their ids. */
function buildDailySiteReport(t: SelectText): FormTemplateFields {
  return {
    name: t('Daily site report', 'Bautagesbericht'),
    fields: [
      { id: 'date', type: 'date', label: t('Date', 'Datum'), required: true },
      { id: 'workStart', type: 'time', label: t('Start of work', 'Arbeitsbeginn') },
      { id: 'workEnd', type: 'time', label: t('End of work', 'Arbeitsende') },
      {
        id: 'weather',
        type: 'multipleChoice',
        label: t('Weather', 'Wetter'),
        options: t(
          ['Sunny', 'Cloudy', 'Rain', 'Snow', 'Frost', 'Strong wind'],
          ['Sonnig', 'Bewölkt', 'Regen', 'Schnee', 'Frost', 'Starker Wind'],
        ),
      },
      { id: 'temperature', type: 'number', label: t('Temperature', 'Temperatur'), unit: '°C' },
      { id: 'crewSection', type: 'section', label: t('On site', 'Auf der Baustelle') },
      {
        id: 'firms',
        type: 'rows',
        label: t('Firms and headcount', 'Firmen und Personal'),
        columns: [
          { id: 'firm', type: 'text', label: t('Firm', 'Firma') },
          { id: 'trade', type: 'text', label: t('Trade', 'Gewerk') },
          { id: 'headcount', type: 'number', label: t('People', 'Personen') },
        ],
      },
      { id: 'recordedBy', type: 'text', label: t('Recorded by', 'Dokumentiert von') },
      { id: 'workSection', type: 'section', label: t('Work', 'Leistungen') },
      {
        id: 'notes',
        type: 'text',
        multiline: true,
        label: t('Work done and notes', 'Ausgeführte Arbeiten und Notizen'),
      },
      { id: 'completedItems', type: 'text', multiline: true, label: t('Completed items', 'Erledigte Punkte') },
      {
        id: 'deliveries',
        type: 'text',
        multiline: true,
        label: t('Deliveries and equipment', 'Lieferungen und Geräte'),
      },
      { id: 'photos', type: 'photo', label: t('Photos', 'Fotos') },
      { id: 'eventSection', type: 'section', label: t('Defects and incidents', 'Mängel und Vorkommnisse') },
      { id: 'openedDefects', type: 'text', multiline: true, label: t('Defects opened', 'Festgestellte Mängel') },
      { id: 'resolvedDefects', type: 'text', multiline: true, label: t('Defects resolved', 'Behobene Mängel') },
      { id: 'wasObstructed', type: 'yesNo', label: t('Was the work obstructed?', 'Gab es Behinderungen?') },
      {
        id: 'obstruction',
        type: 'text',
        multiline: true,
        label: t('Cause and duration', 'Ursache und Dauer'),
        required: true,
        dependsOn: { fieldId: 'wasObstructed', value: 'yes' },
      },
      {
        id: 'instructions',
        type: 'text',
        multiline: true,
        label: t('Instructions and visitors', 'Anordnungen und Besuche'),
      },
      { id: 'signatureSection', type: 'section', label: t('Signature', 'Unterschrift') },
      { id: 'signature', type: 'signature', label: t('Site manager', 'Bauleitung') },
    ],
  };
}

function listContractSignatures(t: SelectText): FormField[] {
  return [
    { id: 'signatureSection', type: 'section', label: t('Signatures', 'Unterschriften') },
    { id: 'contractorSignature', type: 'signature', label: t('For the contractor', 'Für den Auftragnehmer') },
    { id: 'clientSignature', type: 'signature', label: t('For the client', 'Für den Auftraggeber') },
  ];
}

function buildAcceptanceRecord(t: SelectText): FormTemplateFields {
  const refusedOption = t('Refused because of major defects', 'Wegen wesentlicher Mängel verweigert');
  const hasDefects = { fieldId: 'hasDefects', value: 'yes' };
  return {
    name: t('Acceptance record', 'Abnahmeprotokoll'),
    fields: [
      { id: 'date', type: 'date', label: t('Date', 'Datum'), required: true },
      { id: 'client', type: 'text', label: t('Client', 'Auftraggeber'), required: true },
      { id: 'participants', type: 'text', multiline: true, label: t('Participants', 'Teilnehmende') },
      {
        id: 'scope',
        type: 'singleChoice',
        label: t('Scope', 'Umfang'),
        options: t(['Whole work', 'Part of the work'], ['Gesamtabnahme', 'Teilabnahme']),
      },
      { id: 'work', type: 'text', multiline: true, label: t('Inspected work', 'Geprüfte Leistung'), required: true },
      { id: 'defectSection', type: 'section', label: t('Defects and remaining work', 'Mängel und Restarbeiten') },
      {
        id: 'hasDefects',
        type: 'yesNo',
        label: t('Were defects found?', 'Wurden Mängel festgestellt?'),
        required: true,
      },
      {
        id: 'defects',
        type: 'rows',
        label: t('Defects', 'Mängel'),
        required: true,
        dependsOn: hasDefects,
        columns: [
          { id: 'description', type: 'text', label: t('Defect', 'Mangel') },
          { id: 'location', type: 'text', label: t('Location', 'Ort') },
          { id: 'dueDate', type: 'date', label: t('Remedy by', 'Beseitigung bis') },
        ],
      },
      { id: 'remainingWork', type: 'text', multiline: true, label: t('Remaining work', 'Restarbeiten') },
      { id: 'photos', type: 'photo', label: t('Photos', 'Fotos') },
      { id: 'resultSection', type: 'section', label: t("Client's declaration", 'Erklärung des Auftraggebers') },
      {
        id: 'result',
        type: 'singleChoice',
        label: t('Result', 'Ergebnis'),
        required: true,
        options: [
          t('Accepted', 'Abgenommen'),
          t('Accepted with reservations', 'Unter Vorbehalt abgenommen'),
          refusedOption,
        ],
      },
      {
        id: 'refusalReason',
        type: 'text',
        multiline: true,
        label: t('Reason for the refusal', 'Grund der Verweigerung'),
        required: true,
        dependsOn: { fieldId: 'result', value: refusedOption },
      },
      {
        id: 'reservations',
        type: 'multipleChoice',
        label: t('Reservations', 'Vorbehalte'),
        options: t(
          ['Rights regarding the listed defects', 'Contractual penalty'],
          ['Rechte wegen der aufgeführten Mängel', 'Vertragsstrafe'],
        ),
      },
      { id: 'otherReservations', type: 'text', multiline: true, label: t('Other reservations', 'Weitere Vorbehalte') },
      {
        id: 'objections',
        type: 'text',
        multiline: true,
        label: t("Contractor's objections", 'Einwendungen des Auftragnehmers'),
      },
      { id: 'warrantyEnd', type: 'date', label: t('End of the warranty period', 'Ende der Gewährleistungsfrist') },
      ...listContractSignatures(t),
    ],
  };
}

function buildTimeAndMaterialReport(t: SelectText): FormTemplateFields {
  return {
    name: t('Time and material report', 'Regiebericht'),
    fields: [
      { id: 'date', type: 'date', label: t('Date', 'Datum'), required: true },
      { id: 'orderedBy', type: 'text', label: t('Ordered by', 'Beauftragt von') },
      { id: 'work', type: 'text', multiline: true, label: t('Work done', 'Ausgeführte Arbeiten'), required: true },
      { id: 'effortSection', type: 'section', label: t('Time and material', 'Zeit und Material') },
      {
        id: 'labour',
        type: 'rows',
        label: t('Labour', 'Arbeitszeit'),
        required: true,
        columns: [
          { id: 'name', type: 'text', label: 'Name' },
          {
            id: 'qualification',
            type: 'singleChoice',
            label: t('Qualification', 'Qualifikation'),
            options: t(
              ['Master', 'Foreman', 'Skilled worker', 'Helper', 'Apprentice'],
              ['Meister', 'Vorarbeiter', 'Facharbeiter', 'Helfer', 'Azubi'],
            ),
          },
          { id: 'hours', type: 'number', label: t('Hours', 'Stunden'), unit: 'h' },
        ],
      },
      {
        id: 'material',
        type: 'rows',
        label: 'Material',
        columns: [
          { id: 'item', type: 'text', label: t('Item', 'Bezeichnung') },
          { id: 'quantity', type: 'number', label: t('Quantity', 'Menge') },
          { id: 'unit', type: 'text', label: t('Unit', 'Einheit') },
        ],
      },
      {
        id: 'equipment',
        type: 'rows',
        label: t('Equipment and vehicles', 'Geräte und Fahrzeuge'),
        columns: [
          { id: 'item', type: 'text', label: t('Equipment', 'Gerät') },
          { id: 'hours', type: 'number', label: t('Duration', 'Dauer'), unit: 'h' },
        ],
      },
      { id: 'travel', type: 'number', label: t('Travel', 'An- und Abfahrt'), unit: 'km' },
      { id: 'photos', type: 'photo', label: t('Photos', 'Fotos') },
      { id: 'isComplete', type: 'yesNo', label: t('Is the work complete?', 'Sind die Arbeiten abgeschlossen?') },
      ...listContractSignatures(t),
    ],
  };
}

function buildMeetingMinutes(t: SelectText): FormTemplateFields {
  return {
    name: t('Meeting minutes', 'Besprechungsprotokoll'),
    fields: [
      { id: 'subject', type: 'text', label: t('Subject', 'Thema'), required: true },
      { id: 'date', type: 'date', label: t('Date', 'Datum'), required: true },
      { id: 'time', type: 'time', label: t('Time', 'Uhrzeit') },
      { id: 'location', type: 'text', label: t('Location', 'Ort') },
      {
        id: 'participants',
        type: 'rows',
        label: t('Participants', 'Teilnehmende'),
        columns: [
          { id: 'name', type: 'text', label: 'Name' },
          { id: 'firm', type: 'text', label: t('Firm', 'Firma') },
        ],
      },
      { id: 'resultSection', type: 'section', label: t('Results', 'Ergebnisse') },
      {
        id: 'items',
        type: 'rows',
        label: t('Items discussed', 'Besprochene Punkte'),
        required: true,
        columns: [
          { id: 'topic', type: 'text', label: t('Item', 'Punkt') },
          { id: 'decision', type: 'text', multiline: true, label: t('Decision', 'Festlegung') },
          { id: 'owner', type: 'text', label: t('Responsible', 'Zuständig') },
          { id: 'dueDate', type: 'date', label: t('Due', 'Termin') },
        ],
      },
      { id: 'photos', type: 'photo', label: t('Photos', 'Fotos') },
      { id: 'nextMeeting', type: 'date', label: t('Next meeting', 'Nächste Besprechung') },
      { id: 'signatureSection', type: 'section', label: t('Signature', 'Unterschrift') },
      { id: 'signature', type: 'signature', label: t('Minutes taken by', 'Protokollführung') },
    ],
  };
}

/** The form templates of a new company. */
export function listBuiltInFormTemplates(language: Language): (FormTemplateFields & { isSiteDiary: boolean })[] {
  const selectText: SelectText = (english, german) => (language === 'de' ? german : english);
  return [buildDailySiteReport, buildAcceptanceRecord, buildTimeAndMaterialReport, buildMeetingMinutes].map(
    (buildTemplate) => ({ ...buildTemplate(selectText), isSiteDiary: buildTemplate === buildDailySiteReport }),
  );
}
