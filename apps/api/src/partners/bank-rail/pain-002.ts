import { PackedList } from '#lib/imports/packed-list';
import { refuseAt, textAt, type XmlElement, type XmlReaders } from './xml-records';

/** The bank's refusal of one payment, of an instruction's payments or of a whole file. */
export interface Rejection {
  scope: 'payment' | 'instruction' | 'file';
  /** The id of that payment, instruction or file, as Florin's payment file gave it. */
  id: string;
  /** An ISO 20022 reason code. */
  reason: string;
  /** The bank rejected it as a second copy, so it may still be paying the first. */
  isDuplicate: boolean;
}

/**
 * A file or an instruction. Its status applies to all its payments, unless the report gives one of
 * them a different status.
 */
interface Group {
  id: string;
  isRejected: boolean;
  reason?: string;
}

const REPORT = 'Document/CstmrPmtStsRpt';
const INSTRUCTION = `${REPORT}/OrgnlPmtInfAndSts`;
const REJECTED = 'RJCT';
const REPEATED_ID = /^(DU0[1-5]|DUPL)$/;
const MAX_REJECTIONS = 500_000;

const readId = (text = '') => text.slice(0, 35);
const readReason = (element: XmlElement, path = 'StsRsnInf/Rsn/Cd') =>
  textAt(element, path)?.slice(0, 4);

/**
 * Collects a status report's rejections. A payment's own rejection comes before its instruction's
 * or file's, so that its own reason is the one that is booked.
 */
export function statusReportReader() {
  const rejections = new PackedList<Rejection>();
  let file: Group | undefined;
  let instruction: Group | undefined;

  function reject(scope: Rejection['scope'], id: string, own?: string) {
    const groups = [instruction?.reason, file?.reason];
    // AM05 (duplication) means a second copy only for a file or an instruction. On a single payment
    // it can mean just that the payment resembles another.
    const isDuplicate =
      groups.includes('AM05') || [own, ...groups].some(code => REPEATED_ID.test(code ?? ''));
    rejections.push({ scope, id, reason: own ?? groups.find(Boolean) ?? 'MS03', isDuplicate });
  }

  function endInstruction() {
    if (instruction?.isRejected) reject('instruction', instruction.id);
    instruction = undefined;
  }

  function checkSize(element: XmlElement) {
    if (rejections.length >= MAX_REJECTIONS)
      refuseAt(element, 'a report can hold up to 500,000 rejections.');
  }

  const readers: XmlReaders = {
    [`${REPORT}/OrgnlGrpInfAndSts`](element) {
      file = {
        id: readId(textAt(element, 'OrgnlMsgId')),
        isRejected: textAt(element, 'GrpSts') === REJECTED,
        reason: readReason(element),
      };
    },
    [`${INSTRUCTION}/OrgnlPmtInfId`](element) {
      checkSize(element);
      endInstruction();
      instruction = { id: readId(element.text), isRejected: false };
    },
    [`${INSTRUCTION}/PmtInfSts`]({ text }) {
      if (instruction) instruction.isRejected = text === REJECTED;
      if (file && text !== REJECTED) file.isRejected = false;
    },
    [`${INSTRUCTION}/StsRsnInf`](element) {
      if (instruction) instruction.reason ??= readReason(element, 'Rsn/Cd');
    },
    [`${INSTRUCTION}/TxInfAndSts`](element) {
      checkSize(element);
      const status = textAt(element, 'TxSts') ?? (instruction?.isRejected ? REJECTED : undefined);
      if (status === REJECTED) {
        const id = textAt(element, 'OrgnlEndToEndId', 'OrgnlInstrId') ?? `line ${element.line}`;
        reject('payment', readId(id), readReason(element));
      } else if (status) {
        for (const group of [instruction, file]) if (group) group.isRejected = false;
      }
    },
  };

  function finish() {
    if (!file) return undefined;
    endInstruction();
    if (file.isRejected) reject('file', file.id);
    return { rejections };
  }

  return { readers, finish };
}
