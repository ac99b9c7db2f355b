import {
  ApiError,
  getAnswerRows,
  getAnswerValues,
  isEmptyAnswer,
  type FormAnswers,
  type FormField,
  type OperationOfType,
} from '@project-documentation/domain';
import { formatDateTime } from '@project-documentation/translations';
import { describeAnswer } from '@project-documentation/translations/describe-answer';
import { documentTranslations } from '@project-documentation/translations/generated-documents';
import type { Content, ContentText } from 'pdfmake/interfaces';
import sharp from 'sharp';
import { splitIntoBatches } from '../../database/queries';
import {
  buildFigure,
  buildHeading,
  buildLabelTable,
  buildLetterhead,
  buildRuledTable,
  buildSignatureLine,
  COLUMN_GAP,
  CONTENT_WIDTH,
  createPdfDocument,
  getColumnWidth,
  type PrintedDocument,
} from '../printing/pdf-layout';
import type { PrintImage } from '../printing/print-images';

const EMPTY_ANSWER = '–';
const MAX_STAMP_PIXELS = 16_000_000;
const STAMP_SIZE: [number, number] = [220, 64];

type Signature = OperationOfType<'formSignature'>;

interface FormDocument extends PrintedDocument {
  timeZone: string;
  /** Only the visible ones. */
  fields: FormField[];
  answers: FormAnswers;
  signatures: Signature[];
  imagesByMemoId: Map<string, PrintImage>;
}

async function encodeStamp({ pngBase64 }: Signature): Promise<string> {
  try {
    const image = sharp(Buffer.from(pngBase64, 'base64'), { limitInputPixels: MAX_STAMP_PIXELS });
    const png = await image
      .resize(900, 900, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .png()
      .toBuffer();
    return `data:image/png;base64,${png.toString('base64')}`;
  } catch {
    throw new ApiError('invalid_stamp', `pngBase64 is not a readable image of at most ${MAX_STAMP_PIXELS} pixels`);
  }
}

async function buildSignatures({ signatures, language, timeZone }: FormDocument, field: FormField): Promise<Content[]> {
  const fieldSignatures = signatures.filter(({ fieldId }) => fieldId === field.id);
  if (fieldSignatures.length === 0) return [buildSignatureLine([field.label])];
  return Promise.all(
    fieldSignatures.map(async (signature) => {
      const time = signature.signedAt && formatDateTime(signature.signedAt, language, timeZone);
      const captions = [
        `${field.label}: ${signature.signerName}`,
        `${time} · ${documentTranslations[language].labels.signatureKind}`,
      ];
      return buildSignatureLine(captions, { image: await encodeStamp(signature), fit: STAMP_SIZE });
    }),
  );
}

function buildField({ answers, imagesByMemoId, language }: FormDocument, field: FormField): Content {
  const answer = answers[field.id];
  const label: ContentText = { text: field.label, style: 'muted', margin: [0, 8, 0, 4], headlineLevel: 1 };
  if (field.type === 'section') return buildHeading(field.label);
  if (isEmptyAnswer(answer)) return buildLabelTable([[field.label, EMPTY_ANSWER]]);

  if (field.type === 'rows') {
    const header = field.columns.map((column) => ({ text: column.label, bold: true }));
    const rows = getAnswerRows(answer).map((row) =>
      field.columns.map((column) => describeAnswer(column, row[column.id], language)),
    );
    return [
      label,
      buildRuledTable({
        headerRows: 1,
        widths: header.map(() => getColumnWidth(header.length)),
        body: [header, ...rows],
      }),
    ];
  }
  if (field.type === 'photo') {
    const figures = getAnswerValues(answer)
      .flatMap((memoId) => imagesByMemoId.get(memoId) ?? [])
      .map((image) => buildFigure(image, getColumnWidth(3), 150));
    return splitIntoBatches(figures, 3).map((columns, rowIndex) => ({
      stack: [
        rowIndex === 0 ? { ...label, headlineLevel: undefined } : [],
        { columns, columnGap: COLUMN_GAP, marginBottom: 8 },
      ],
      unbreakable: true,
    }));
  }
  return buildLabelTable([[field.label, describeAnswer(field, answer, language)]]);
}

/** The project's data as a title block, so that it is not taken for answers that someone gave. */
function buildTitleBlock({ summaryRows }: FormDocument): Content {
  const cells = summaryRows.map(([label, value]) => ({
    width: getColumnWidth(3),
    stack: [{ text: label, style: 'caption' }, value],
  }));
  const rows = splitIntoBatches(cells, 3).map((columns) => ({ columns, columnGap: COLUMN_GAP, marginBottom: 6 }));
  return { stack: [buildRuledTable({ widths: [CONTENT_WIDTH], body: [[rows]] })], marginBottom: 14 };
}

export async function renderFormPdf(form: FormDocument): Promise<Uint8Array> {
  const content: Content[] = [
    buildLetterhead(form.letterhead),
    { text: form.title, style: 'title', margin: [0, 20, 0, 10] },
    buildTitleBlock(form),
  ];
  // Consecutive signature fields stand side by side.
  let signatureBlocks: Content[] = [];
  for (const [index, field] of form.fields.entries()) {
    if (field.type === 'signature') signatureBlocks.push(...(await buildSignatures(form, field)));
    else content.push(buildField(form, field));
    if (form.fields[index + 1]?.type === 'signature') continue;
    content.push(
      ...splitIntoBatches(signatureBlocks, 2).map((columns) => ({ columns, columnGap: COLUMN_GAP, unbreakable: true })),
    );
    signatureBlocks = [];
  }
  return createPdfDocument(form, content).getBuffer();
}
