import { tag } from './camt-053';

interface Status {
  id?: string;
  status?: string;
  reason?: string;
}

const describe = (idTag: string, statusTag: string, { id = 'OTHER', status, reason }: Status) =>
  tag(idTag, id) + tag(statusTag, status) + tag('StsRsnInf/Rsn/Cd', reason);

/** A bank's status report for tests, on one instruction of one file. */
export function pain002(report: { file?: Status; instruction?: Status; payments?: Status[] }) {
  const { file = {}, instruction, payments = [] } = report;
  const transactions = payments.map(payment =>
    tag('TxInfAndSts', describe('OrgnlEndToEndId', 'TxSts', { status: 'RJCT', ...payment })),
  );
  const details =
    (instruction || payments.length > 0) &&
    describe('OrgnlPmtInfId', 'PmtInfSts', instruction ?? {}) + transactions.join('');
  return `<Document xmlns="urn:iso:std:iso:20022:tech:xsd:pain.002.001.10"><CstmrPmtStsRpt>
${tag('OrgnlGrpInfAndSts', describe('OrgnlMsgId', 'GrpSts', file))}
${tag('OrgnlPmtInfAndSts', details || '')}
</CstmrPmtStsRpt></Document>`;
}
